export { StorageScreen as default } from '../../src/features/storage/StorageScreen';
