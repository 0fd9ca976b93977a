import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

interface LeaveGuard {
  /** The user tried to leave by button, gesture or Android back, and has yet to decide. */
  isAsking: boolean;
  leave: () => void;
  stay: () => void;
}

export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));
  return {
    isAsking: isActive && pendingAction !== null,
    leave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    stay: () => setPendingAction(null),
  };
}
