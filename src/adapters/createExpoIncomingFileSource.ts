import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { requireContentInfo } from '../../modules/content-info';
import { isShareUrl } from '../core/files/incomingUrls';
import type { FileStore } from '../core/ports/FileStore';
import type { IncomingFile, IncomingFileSource } from '../core/ports/IncomingFileSource';

// On Android any app can send a file: URI, which could name one of Ownleaf's private files.
const FILE_URI_PREFIX = Platform.OS === 'android' ? 'content://' : 'file://';

type Listener = Parameters<IncomingFileSource['subscribe']>[0];

export function createExpoIncomingFileSource(fileStore: FileStore): IncomingFileSource {
  // iOS copies each file that is opened with the app to this directory.
  const inboxUri = `${fileStore.documentDirectoryUri}Inbox/`;
  const deliveryQueue = new Mutex();
  let isLaunchHandled = false;

  async function deliverShare(listener: Listener): Promise<void> {
    // `getResolvedSharedPayloadsAsync` would request any web address among the payloads.
    const uris = getSharedPayloads()
      .map(({ value }) => value)
      .filter((value) => value.startsWith(FILE_URI_PREFIX));
    await listener(await Promise.all(uris.map(describeFile))).finally(clearSharedPayloads);
  }

  async function deliverUrl(url: string, listener: Listener): Promise<void> {
    if (isShareUrl(url)) {
      await deliverShare(listener);
    } else if (url.startsWith(FILE_URI_PREFIX)) {
      await listener([await describeFile(url)]).finally(() => deleteInboxCopy(url));
    }
  }

  async function deliverLaunchUrl(listener: Listener): Promise<void> {
    // As in expo-router: on Android, only React Native's call sees the URL that expo-sharing sets.
    const url = Platform.OS === 'ios' ? Linking.getLinkingURL() : await Linking.getInitialURL();
    if (url) {
      await deliverUrl(url, listener);
      return;
    }
    for (const fileName of await fileStore.listDirectory(inboxUri)) {
      await deleteInboxCopy(encodeURIComponent(fileName));
    }
    // A share stays pending on iOS when its extension could not open the app.
    await deliverShare(listener);
  }

  async function deleteInboxCopy(uri: string): Promise<void> {
    if (Platform.OS === 'ios') {
      await fileStore.deleteEntry(inboxUri + getLastSegment(uri));
    }
  }

  return {
    subscribe(listener) {
      // The listener reports its own failures, and a later launch repeats a failed clean-up.
      if (!isLaunchHandled) {
        isLaunchHandled = true;
        deliveryQueue.runExclusive(() => deliverLaunchUrl(listener)).catch(noop);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => {
        deliveryQueue.runExclusive(() => deliverUrl(url, listener)).catch(noop);
      });
      return () => subscription.remove();
    },
  };
}

async function describeFile(uri: string): Promise<IncomingFile> {
  return Platform.OS === 'android'
    ? { uri, ...(await requireContentInfo().getContentInfo(uri)) }
    : { uri, name: decodeURIComponent(getLastSegment(uri)), mimeType: null };
}

function getLastSegment(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}
