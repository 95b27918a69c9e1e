export { BatchScreen as default } from '../../src/features/batch/BatchScreen';
