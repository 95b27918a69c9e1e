import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { ScanShortcut } from '../core/ports/ScanShortcut';

const ACTION_ID = 'scan';
const ICON = Platform.OS === 'ios' ? 'symbol:doc.viewfinder' : 'ic_launcher';

export function createExpoScanShortcut(): ScanShortcut {
  let isLaunchUnreported = QuickActions.initial?.id === ACTION_ID;
  return {
    setTitle: (title) => QuickActions.setItems([{ id: ACTION_ID, title, icon: ICON }]),

    subscribe(listener) {
      if (isLaunchUnreported) {
        isLaunchUnreported = false;
        listener();
      }
      const subscription = QuickActions.addListener(() => listener());
      return () => subscription.remove();
    },
  };
}
