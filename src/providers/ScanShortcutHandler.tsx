import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { defineMessages } from '../i18n/defineMessages';

const useMessages = defineMessages('scanShortcut', {
  en: { title: 'Scan' },
  es: { title: 'Escanear' },
});

/** Offers Scan on the app's icon, in the app's language, and opens the scanner from there. */
export function ScanShortcutHandler(): null {
  const title = useMessages()('title');
  const { scanShortcut } = useRuntime().services;
  useEffect(() => {
    // Android limits how often shortcuts change. The next launch sets it again.
    scanShortcut.setTitle(title).catch(noop);
  }, [scanShortcut, title]);
  useEffect(() => scanShortcut.subscribe(openScanner), [scanShortcut]);
  return null;
}

function openScanner(): void {
  if (router.canDismiss()) {
    router.dismissTo('/scan');
  } else {
    router.navigate('/scan');
  }
}
