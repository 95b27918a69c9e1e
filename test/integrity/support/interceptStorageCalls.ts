import type { FakeServices } from '../../fakes/createFakeServices';

export interface StorageCall {
  /** The method and its first argument. */
  description: string;
  needsDiskSpace: boolean;
  /** Set for a file write that is not atomic. Leaves the file as an interruption would. */
  writePartially?: () => void;
}

const FILE_METHOD_NAMES = [
  'getFileSize',
  'listDirectory',
  'readBase64',
  'appendBase64',
  'readText',
  'writeText',
  'copyFile',
  'moveFile',
  'deleteEntry',
];
const DESTINATION_INDEXES_BY_METHOD_NAME = { appendBase64: 0, writeText: 0, copyFile: 1 };
// A deletion needs space too: it rewrites AsyncStorage's manifest, or appends to SQLite's log.
const RECORD_WRITE_PATTERN = /^(setValue|deleteValue|persistent (insert|update|delete|commit))/i;

/** Calls `onCall` before each call to the files, the key-value store and the database. */
export function interceptStorageCalls(
  { fileStore, keyValueStore, sqlExecutors }: FakeServices,
  onCall: (call: StorageCall) => void,
): void {
  function describeCall(methodName, args): StorageCall {
    const description = `${methodName} ${args[0]}`;
    const destinationUri = args[DESTINATION_INDEXES_BY_METHOD_NAME[methodName]];
    if (destinationUri === undefined) {
      return { description, needsDiskSpace: RECORD_WRITE_PATTERN.test(description) };
    }
    const writePartially = () => fileStore.writeBytes(destinationUri, Buffer.from('%PDF-1.'));
    return { description, needsDiskSpace: true, writePartially };
  }

  function interceptMethods(target, methodNames) {
    for (const methodName of methodNames) {
      const callMethod = target[methodName].bind(target);
      target[methodName] = async (...args) => {
        onCall(describeCall(methodName, args));
        return callMethod(...args);
      };
    }
  }

  interceptMethods(fileStore, FILE_METHOD_NAMES);
  interceptMethods(keyValueStore, ['listKeys', 'getValues', 'setValues', 'deleteValues']);
  interceptMethods(sqlExecutors, ['persistent']);
}
