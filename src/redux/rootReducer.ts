import { combineSlices } from '@reduxjs/toolkit';

import { paywallSlice } from './paywall/paywallSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { subscriptionSlice } from './subscription/subscriptionSlice';
import { testRunSlice } from './testRun/testRunSlice';
import { timeSlice } from './time/timeSlice';
import { userDataSlice } from './userData/userDataSlice';

export const rootReducer = combineSlices(
  paywallSlice,
  persistenceSlice,
  subscriptionSlice,
  testRunSlice,
  timeSlice,
  userDataSlice,
);
