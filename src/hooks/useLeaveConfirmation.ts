import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
}

/** While `isEnabled`, blocks any navigation that removes the screen until it is confirmed. */
export function useLeaveConfirmation(isEnabled: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));

  return {
    isConfirming: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
  };
}
