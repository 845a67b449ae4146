import type { UserData } from './schema';

export const EMPTY_USER_DATA: UserData = {
  settings: {
    textScale: 'L',
    voiceOn: true,
    hapticsOn: true,
    sensorAssistDefault: false,
    safetyAcknowledgedAt: null,
    birthYear: null,
    sex: null,
    reminderOn: false,
    reminderHour: 10,
    reminderMinute: 0,
    reminderOffered: false,
  },
  tests: [],
  plans: [],
  resultDraft: null,
  sessionDraft: null,
};
