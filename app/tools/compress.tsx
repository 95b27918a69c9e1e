export { CompressScreen as default } from '../../src/features/compress/CompressScreen';
