// Thresholds of the stand detector. docs/sensor.md describes the method and how to measure a change.

// Input

/** Larger magnitudes exceed the range of a phone accelerometer and are discarded. */
export const MAX_SAMPLE_MAGNITUDE_G = 32;
/** Longest interval that one sample represents. The rest of a longer gap is not integrated. */
export const MAX_SAMPLE_STEP_S = 0.25;
/** Time constant of each of the two low-pass stages. Removes tremor and seat impacts. */
export const SMOOTHING_TIME_CONSTANT_S = 0.08;

// Seated reference

/** The phone is at rest while gravity stays this close to its recent mean: about 6° of tilt. */
export const REST_TOLERANCE_G = 0.1;
/** Shortest rest that is taken for sitting and not for a pause in handling. */
export const MIN_REST_DURATION_S = 0.5;
/** Averaging time of the seated direction and of the resting magnitude. */
export const REST_AVERAGING_TIME_S = 1;
/** A rest that ended this recently at "Go" is still the seated pose: the user started early. */
export const MAX_REST_AGE_S = 1;
/** Longest wait for a rest when the phone is still being handled at "Go". */
export const HANDLING_TIMEOUT_S = 3;
/** A rest this soon after "Go" may be the phone arriving late in its placement. */
export const LATE_PLACEMENT_WINDOW_S = 8;
/** Smallest change of direction between the hand and a late placement. */
export const LATE_PLACEMENT_ANGLE_DEG = 30;
/** Averaging time of the seated reference when no sample precedes "Go". */
export const COLD_START_DURATION_S = 0.2;

// Height estimate. Errors and deviations are standard deviations.

/** Velocity change that postural sway causes while the resting magnitude is averaged. */
export const REST_SWAY_M_PER_S = 0.03;
/** Sensor calibration: change of the resting magnitude per radian of tilt. */
export const TILT_ERROR_G_PER_RAD = 0.025;
/** Leak of horizontal and centripetal acceleration into the magnitude, per squared jerk. */
export const JERK_ERROR_G_PER_SQUARED_JERK = 0.003;
/** Random walk of the resting magnitude in one second. */
export const BIAS_DRIFT_G = 0.001;
/** Random walk of the integrated velocity in one second. */
export const VELOCITY_DRIFT_M_PER_S = 0.05;
/** Deviation from zero of the one-second mean velocity of a person at rest. */
export const RESTING_VELOCITY_M_PER_S = 0.001;
/** Deviation from zero of the one-second mean velocity of a person in motion. */
export const MOVING_VELOCITY_M_PER_S = 0.55;
/** Jerk from which the person is fully in motion. A rotation of 14° per second produces it. */
export const MOVING_JERK_G_PER_S = 0.25;

// Stands counted by height

/** Smallest rise that is a stand. Lifting off the seat and dropping back is usually lower. */
export const MIN_RISE_M = 0.18;
/** The same for a rise that ends with the trunk straightening, which a failed attempt does not. */
export const MIN_STRAIGHTENED_RISE_M = 0.14;
/** A rise must also reach this fraction of the usual rise. Straightening up on the seat does not. */
export const MIN_RISE_FRACTION = 0.5;
/** No chair stand is higher, so a larger estimate is drift and must not raise the usual rise. */
export const MAX_RISE_M = 0.6;
/** A rise has peaked once its velocity is below this fraction of its maximum. */
export const PEAK_VELOCITY_FRACTION = 0.15;
/** Descent that separates two stands. */
export const MIN_DESCENT_M = 0.1;
/** Loss of velocity after a stand that also shows a descent, whatever the drift. */
export const DESCENT_VELOCITY_DROP_M_PER_S = 0.4;
/** Only a brisk rise and descent reverse the velocity by this much, whatever the drift. */
export const BRISK_VELOCITY_DROP_M_PER_S = 1;
/** Fraction of the usual rise that the trunk has reached when the thigh has turned halfway. */
export const HALFWAY_RISE_FRACTION = 0.6;
/** Below this speed and MOVING_JERK_G_PER_S, the person is pausing. */
export const PAUSE_VELOCITY_M_PER_S = 0.09;
/** A pause of this duration ends a movement, so that small movements do not add up to a stand. */
export const PAUSE_DURATION_S = 0.1;

// Failed attempts

/** A first rise below this height that ends still tilted may be a failed attempt. */
export const MAX_FAILED_ATTEMPT_RISE_M = 0.25;
/** Time from the top of a failed attempt until the user is back on the seat. */
export const FAILED_ATTEMPT_WINDOW_S = 1.2;
/** Loss of velocity that tells dropping back from straightening up. */
export const FAILED_ATTEMPT_VELOCITY_DROP_M_PER_S = 0.2;

// Stands counted by tilt

/** Tilt from the seated direction that a thigh reaches and a leaning trunk rarely does. */
export const UPRIGHT_TILT_DEG = 68;
/** Full thigh rotation. Larger readings come from acceleration, not from tilt. */
export const MAX_TILT_DEG = 90;
/** After the first stand, this fraction of the usual peak tilt is upright too. */
export const UPRIGHT_TILT_FRACTION = 0.7;
/** The user is seated again below this fraction of the peak tilt. */
export const SEATED_TILT_FRACTION = 0.45;
/** A tilt has peaked once its rate is below this fraction of its maximum. */
export const PEAK_TILT_RATE_FRACTION = 0.35;

// Placement

/** A trunk straightens by at least this angle before the top of a rise. A thigh keeps tilting. */
export const TRUNK_STRAIGHTENING_DEG = 10;
/** Beyond this tilt, a loss of tilt is usually a thigh starting to sit down. */
export const MAX_TRUNK_LEAN_DEG = 75;
/** A thigh's estimated rise rarely exceeds this, so a higher rise overrides MAX_TRUNK_LEAN_DEG. */
export const MAX_THIGH_RISE_M = 0.21;
