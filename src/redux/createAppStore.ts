import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { createUserDataRepository } from '../services/persistence/userDataRepository';
import type { Services } from '../services/types';
import { addSessionCueListeners } from './cues/sessionCueListeners';
import { addSettingsCueListeners } from './cues/settingsCueListeners';
import { addTestCueListeners } from './cues/testCueListeners';
import { addPersistenceListeners } from './persistence/persistenceListeners';
import { addReminderListeners } from './reminder/reminderListeners';
import { rootReducer } from './rootReducer';
import { addSensorListeners } from './testRun/sensorListeners';
import { addTestTimerListener } from './testRun/testTimerListener';
import type { AppDispatch, Dependencies, RootState } from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

export function createAppStore(services: Services): AppStore {
  const dependencies: Dependencies = {
    ...services,
    repository: createUserDataRepository(services.storage, services.clock),
  };

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, Dependencies>({
    extra: dependencies,
  });
  const { startListening } = listenerMiddleware;
  addPersistenceListeners(startListening);
  addTestTimerListener(startListening);
  addSensorListeners(startListening);
  addTestCueListeners(startListening);
  addSessionCueListeners(startListening);
  addSettingsCueListeners(startListening);
  addReminderListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole state on every action, count taps included.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
}
