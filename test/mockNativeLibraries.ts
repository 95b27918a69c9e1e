/** Replaces the libraries that have no native side under Jest. Import it before the app. */
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system/legacy', () => require('./native/fakeLegacyFileSystem'));
jest.mock('expo-sqlite', () => require('./native/fakeExpoSqlite'));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
