export { NoticesScreen as default } from '../../src/features/about/NoticesScreen';
