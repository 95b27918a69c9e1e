export { SaveScanScreen as default } from '../../src/features/scanner/SaveScanScreen';
