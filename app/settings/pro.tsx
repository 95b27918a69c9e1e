export { Paywall as default } from '../../src/components/pro/Paywall';
