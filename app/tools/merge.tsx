export { MergeScreen as default } from '../../src/features/merge/MergeScreen';
