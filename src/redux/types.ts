import type {
  ThunkAction,
  TypedStartListening,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { UserDataRepository } from '../services/persistence/userDataRepository';
import type { Services } from '../services/types';
import type { rootReducer } from './rootReducer';

export interface Dependencies extends Services {
  repository: UserDataRepository;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;
