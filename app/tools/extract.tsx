export { ExtractScreen as default } from '../../src/features/extract/ExtractScreen';
