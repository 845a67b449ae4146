import type { NavigationProp } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  FirstRun: undefined;
  Home: undefined;
  TestSetup: { isRetest: boolean };
  TestRun: undefined;
  /** `isRecovered`: the result was left unsaved earlier, not just taken. */
  TestResult: { isRecovered: boolean };
  TestSaved: { testId: string; wasRetestAttempt: boolean };
  PlanOffer: { testId: string; isNewResult: boolean };
  ReminderOffer: undefined;
  Today: undefined;
  Session: undefined;
  DayDone: { dayNumber: number };
  PlanDetail: { planId: string };
  History: undefined;
  TestDetail: { testId: string };
  Settings: undefined;
  Profile: undefined;
  Reminder: undefined;
  Backup: undefined;
  Subscription: undefined;
  Safety: undefined;
  AboutReference: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Route = {
  [Name in keyof RouteParams]: RouteParams[Name] extends undefined
    ? { name: Name }
    : { name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

export type AppNavigation = NavigationProp<RouteParams>;
