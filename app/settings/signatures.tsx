export { SignaturesScreen as default } from '../../src/features/sign/SignaturesScreen';
