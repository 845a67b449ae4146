import type { BillingService } from './billing/types';
import type { MotionSample } from './motion/types';

export type Unsubscribe = () => void;

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface ClockService {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin. Never decreases; stops while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** The current date in the device's time zone, as `YYYY-MM-DD`. */
  getLocalDate(): string;
}

export interface LifecycleService {
  /** Reports `active` and `background`. The transient iOS state `inactive` is not reported. */
  subscribe(listener: (appState: 'active' | 'background') => void): Unsubscribe;
}

export interface SpeechService {
  /** Starts the speech engine so that the first cue is not delayed. */
  prepare(): Promise<void>;
  /** Interrupts the current utterance and speaks `text`. Resolves without waiting for its end. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export interface ToneService {
  /** Sets the audio mode for speech and tone, and loads the tone. Idempotent. */
  prepare(): Promise<void>;
  play(): Promise<void>;
}

export interface HapticsService {
  /** One short pulse, for a counted stand. */
  playPulse(): Promise<void>;
  /** A long pattern that differs from the pulse, for the start and end of a timed period. */
  playAlert(): Promise<void>;
}

export interface KeepAwakeService {
  /** Never rejects. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface MotionService {
  /** True when the sensor exists, is permitted and delivers a sample in time. Never rejects. */
  checkAvailability(): Promise<boolean>;
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}

export interface AccessibilityService {
  /** The system font size as a multiple of its default. */
  getFontScale(): number;
  subscribeToFontScale(listener: () => void): Unsubscribe;
  /** Moves screen-reader focus to `view`, the ref value of a mounted host component. */
  focusView(view: object): void;
  /** Has the screen reader, if one is on, read `text`. */
  announce(text: string): void;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export type PickedFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileService {
  /** Opens the share sheet with a JSON file. The sheet does not report whether the user saved it. */
  shareJson(fileName: string, json: string): Promise<void>;
  /** Prints `html` to a PDF and opens the share sheet with it. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Opens the document picker. A file over `maxBytes` is not read. */
  pickTextFile(maxBytes: number): Promise<PickedFile>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface ScheduledReminder {
  /** Milliseconds since the Unix epoch. */
  fireAtMs: number;
  title: string;
  body: string;
}

export interface NotificationService {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces all scheduled reminders. Overlapping calls take effect in call order. */
  replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Removes delivered reminders from the notification tray. */
  dismissDeliveredReminders(): Promise<void>;
  /** Reports each press on a reminder once, including the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}

export interface ApplicationService {
  version: string;
  createUuid(): string;
  hideSplashScreen(): void;
}

/** Everything that the app needs from outside JavaScript. An entry point passes it to `App`. */
export interface Services {
  accessibility: AccessibilityService;
  application: ApplicationService;
  billing: BillingService;
  clock: ClockService;
  files: FileService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  links: LinkService;
  motion: MotionService;
  notifications: NotificationService;
  speech: SpeechService;
  storage: StorageService;
  tone: ToneService;
}
