export { PrivacyPolicyScreen as default } from '../../src/features/about/PrivacyPolicyScreen';
