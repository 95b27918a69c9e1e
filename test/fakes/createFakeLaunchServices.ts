import { EventEmitter } from 'node:events';

import type { Services } from '../../src/core/ports/Services';

type LaunchServices = Pick<Services, 'incomingFileSource' | 'scanShortcut'>;

/** A test emits "files" with `IncomingFile`s, or "scan", on `systemEvents`. */
export function createFakeLaunchServices(): LaunchServices & { systemEvents: EventEmitter } {
  const systemEvents = new EventEmitter();
  function subscribe(eventName: string, listener: Parameters<EventEmitter['on']>[1]): () => void {
    systemEvents.on(eventName, listener);
    return () => systemEvents.off(eventName, listener);
  }
  return {
    systemEvents,
    incomingFileSource: {
      subscribe: (listener) => subscribe('files', (files) => void listener(files)),
    },
    scanShortcut: {
      setTitle: async () => {},
      subscribe: (listener) => subscribe('scan', listener),
    },
  };
}
