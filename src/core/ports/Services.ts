import type { AssetStore } from './AssetStore';
import type { Billing } from './Billing';
import type { Camera } from './Camera';
import type { ChatProvider } from './ChatProvider';
import type { EngineHost } from './EngineHost';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { FileStore } from './FileStore';
import type { ImageScaler } from './ImageScaler';
import type { IncomingFileSource } from './IncomingFileSource';
import type { KeyValueStore } from './KeyValueStore';
import type { PdfView } from './PdfView';
import type { PhotoPicker } from './PhotoPicker';
import type { Printer } from './Printer';
import type { ScanShortcut } from './ScanShortcut';
import type { SecretStore } from './SecretStore';
import type { SqlExecutors } from './SqlExecutor';
import type { SystemSettings } from './SystemSettings';
import type { TextRecognizer } from './TextRecognizer';

/** Everything that the app needs from its platform. An entry point passes it in. */
export interface Services {
  // Storage
  assetStore: AssetStore;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  sqlExecutors: SqlExecutors;

  // AI
  chatProvider: ChatProvider;
  secretStore: SecretStore;

  // Photos and OCR
  camera: Camera;
  imageScaler: ImageScaler;
  photoPicker: PhotoPicker;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;

  // System features
  /** Returns a random UUID. */
  createId: () => string;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  incomingFileSource: IncomingFileSource;
  printer: Printer;
  scanShortcut: ScanShortcut;

  // Purchase
  billing: Billing;

  // Native views
  EngineHost: EngineHost;
  PdfView: PdfView;
}
