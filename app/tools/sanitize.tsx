export { SanitizeScreen as default } from '../../src/features/sanitize/SanitizeScreen';
