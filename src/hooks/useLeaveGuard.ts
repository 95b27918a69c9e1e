import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** While `isActive`, every way of leaving the screen waits for `confirmLeave` to agree. */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => {
    void confirmLeave().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
