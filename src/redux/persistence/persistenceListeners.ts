import { saveEntitlementCache } from '../../services/persistence/entitlementStorage';
import { WRITE_FAILURE_MESSAGES, WRITE_FAILURE_TITLE } from '../../services/text/writeFailureText';
import { entitlementReceived } from '../subscription/subscriptionSlice';
import type { StartListening } from '../types';
import { userDataLoaded } from '../userData/userDataSlice';
import { writeFinished } from './persistenceSlice';
import { saveUserData } from './persistenceThunks';

export function addPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.userData !== previousState.userData && !userDataLoaded.match(action),
    effect: (_action, { dispatch }) => dispatch(saveUserData()),
  });

  startListening({
    actionCreator: writeFinished,
    effect: ({ payload: result }, { extra }) => {
      if (result === 'saved') return;
      extra.accessibility.announce(`${WRITE_FAILURE_TITLE}. ${WRITE_FAILURE_MESSAGES[result]}`);
    },
  });

  startListening({
    actionCreator: entitlementReceived,
    effect: (action, { extra }) => saveEntitlementCache(extra.storage, action.payload),
  });
}
