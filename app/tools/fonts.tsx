export { FontsScreen as default } from '../../src/features/fonts/FontsScreen';
