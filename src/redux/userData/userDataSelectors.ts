import type {
  Plan,
  ResultDraft,
  SessionDraft,
  Settings,
  TestResult,
  UserData,
} from '../../services/userData/schema';
import type { RootState } from '../types';

export const selectUserData = (state: RootState): UserData => state.userData;
export const selectSettings = (state: RootState): Settings => state.userData.settings;
export const selectTests = (state: RootState): TestResult[] => state.userData.tests;
export const selectPlans = (state: RootState): Plan[] => state.userData.plans;

export function selectResultDraft(state: RootState): ResultDraft | null {
  return state.userData.resultDraft;
}

export function selectSessionDraft(state: RootState): SessionDraft | null {
  return state.userData.sessionDraft;
}

export function selectLatestTest(state: RootState): TestResult | undefined {
  return selectTests(state).at(-1);
}

export function selectLatestPlan(state: RootState): Plan | undefined {
  return selectPlans(state).at(-1);
}

export function selectTestById(state: RootState, testId: string | null): TestResult | undefined {
  return selectTests(state).findLast((test) => test.id === testId);
}

export function selectPlanById(state: RootState, planId: string): Plan | undefined {
  return selectPlans(state).findLast((plan) => plan.id === planId);
}
