export { ProvidersScreen as default } from '../../src/features/ai-providers/ProvidersScreen';
