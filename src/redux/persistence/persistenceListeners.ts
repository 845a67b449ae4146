import { saveEntitlementCache } from '../../services/persistence/entitlementStorage';
import { entitlementReceived } from '../subscription/subscriptionSlice';
import type { StartListening } from '../types';
import { userDataLoaded } from '../userData/userDataSlice';
import { saveUserData } from './persistenceThunks';

export function addPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.userData !== previousState.userData && !userDataLoaded.match(action),
    effect: (_action, { dispatch }) => dispatch(saveUserData()),
  });

  startListening({
    actionCreator: entitlementReceived,
    effect: (action, { extra }) => saveEntitlementCache(extra.storage, action.payload),
  });
}
