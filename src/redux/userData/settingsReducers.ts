import type { PayloadAction } from '@reduxjs/toolkit';

import { createProfileSnapshot } from '../../services/reference/profile';
import type { Profile, Settings, UserData } from '../../services/userData/schema';

export const settingsReducers = {
  settingsChanged(
    data: UserData,
    action: PayloadAction<Partial<Omit<Settings, keyof Profile>>>,
  ): void {
    Object.assign(data.settings, action.payload);
  },

  profileChanged(data: UserData, { payload: profile }: PayloadAction<Profile>): void {
    Object.assign(data.settings, profile);
    for (const test of data.tests) {
      Object.assign(test, createProfileSnapshot(profile, test.takenAt));
    }
  },
};
