export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const TEST_DURATION_SEC = 30;
export const COUNTDOWN_SEC = 3;
/** "Go" shows in place of the count for this long, or until the first stand. */
export const GO_DISPLAY_SEC = 2;
/** Time to put the phone away and sit still before the countdown of a sensor run. */
export const LEAD_IN_SEC = 10;
export const STOP_SCREEN_MS = 1500;
/** The stop screen stays until no touch has landed on it for this long. */
export const STOP_SCREEN_IDLE_MS = 1000;
/** Count taps closer than this are reported as possible double taps. */
export const DOUBLE_TAP_MS = 400;
/** An unanswered "Stop the test?" dialog of a sensor run closes after this long. */
export const STOP_CONFIRMATION_TIMEOUT_MS = 6000;
export const SENSOR_WATCHDOG_INTERVAL_MS = 500;

/** A touch near an accepted press is ignored when it starts within this interval. */
export const REPEATED_PRESS_MS = 750;
/** The longest gap between two touches of one tremor, at 4 Hz. */
export const TREMOR_INTERVAL_MS = 250;
/** An action that cannot be undone accepts no press for this long after it appears. */
export const ACTIVATION_DELAY_MS = 1000;
export const STEPPER_HOLD_DELAY_MS = 600;
export const STEPPER_REPEAT_INTERVAL_MS = 300;

export const REST_WARNING_SEC = 10;
/** A session from an earlier date is closed once it has been inactive for this long. */
export const SESSION_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
/** An inactive session lets the screen lock again after this long. */
export const SESSION_KEEP_AWAKE_MS = 10 * MINUTE_MS;

export const ENTITLEMENT_CACHE_TTL_MS = 7 * DAY_MS;
export const SLOW_STORE_MS = 10 * SECOND_MS;

/** Reminders stop this many days after the app was last opened. */
export const REMINDER_HORIZON_DAYS = 7;
