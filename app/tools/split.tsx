export { SplitScreen as default } from '../../src/features/split/SplitScreen';
