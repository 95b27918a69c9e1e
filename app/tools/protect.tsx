export { ProtectScreen as default } from '../../src/features/protect/ProtectScreen';
