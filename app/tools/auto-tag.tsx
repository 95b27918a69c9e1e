export { AutoTagScreen as default } from '../../src/features/auto-tag/AutoTagScreen';
