import { DAY_MS, REMINDER_HORIZON_DAYS } from '../../constants/durations';
import {
  getSubscriptionStatus,
  isDayUnlocked,
  type EntitlementCache,
} from '../entitlement/entitlement';
import { findActivePlan, getNextDayNumber, isDateRecorded } from '../plan/schedule';
import { sumStands } from '../plan/session';
import { addDays, parseLocalDate } from '../time/localDate';
import type { ScheduledReminder } from '../types';
import type { UserData } from '../userData/schema';

/** Shown on the lock screen, so it holds no health figure. */
const REMINDER_TEXT = { title: 'Upstanding', body: 'Today’s session is ready when you are.' };

export function calculateReminders(
  { settings, plans, sessionDraft }: Pick<UserData, 'settings' | 'plans' | 'sessionDraft'>,
  entitlementCache: EntitlementCache | null,
  now: { wallTimeMs: number; localDate: string },
): ScheduledReminder[] {
  const plan = findActivePlan(plans);
  if (!settings.reminderOn || !plan) return [];

  // An unfinished session with stands is recorded for its own date, which advances the plan.
  const hasUnrecordedStands = sumStands(sessionDraft?.repsDone ?? []) > 0;
  const dayNumber = getNextDayNumber(plan) + (hasUnrecordedStands ? 1 : 0);
  const horizonMs = now.wallTimeMs + REMINDER_HORIZON_DAYS * DAY_MS;

  return Array.from({ length: REMINDER_HORIZON_DAYS + 1 }, (_, dayOffset) =>
    addDays(now.localDate, dayOffset),
  )
    .filter((date) => !isDateRecorded(plans, date))
    .filter((date) => !(hasUnrecordedStands && date === sessionDraft?.startedOn))
    .map((date) => parseLocalDate(date).setHours(settings.reminderHour, settings.reminderMinute))
    .filter((fireAtMs) => fireAtMs > now.wallTimeMs && fireAtMs <= horizonMs)
    .filter((fireAtMs) =>
      isDayUnlocked(dayNumber, getSubscriptionStatus(entitlementCache, fireAtMs)),
    )
    .map((fireAtMs) => ({ fireAtMs, ...REMINDER_TEXT }));
}
