export const SPEECH_LANGUAGE = 'en';
export const SPEECH_ENGINE_TIMEOUT_MS = 3000;

/** Two 400 ms vibrations, 150 ms apart. iOS fixes the duration and takes only the start delays. */
export const ALERT_VIBRATION_PATTERN_MS = { android: [0, 400, 150, 400], ios: [0, 550] };

export const KEEP_AWAKE_TAG = 'upstanding';

/** 50 Hz. Android treats it as a minimum spacing, so its rate is lower and uneven. */
export const MOTION_SAMPLE_INTERVAL_MS = 20;
export const MOTION_FIRST_SAMPLE_TIMEOUT_MS = 1500;

export const SUBSCRIPTION_SETTINGS_URL = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

/** The page margin of a PDF on iOS. The HTML's `@page` rule sets it on Android. */
export const PDF_MARGIN_PT = 36;

/** How long a shared file stays readable after the share sheet closes. */
export const SHARED_FILE_RETENTION_MS = 60 * 60 * 1000;

/** Android lists the channel by `name` in the app's notification settings. */
export const REMINDER_CHANNEL = { id: 'daily-reminder', name: 'Daily reminder' };
