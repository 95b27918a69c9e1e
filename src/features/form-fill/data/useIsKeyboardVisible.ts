import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', listener);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
