export { AiMatchToolScreen as default } from '../../src/features/form-fill/AiMatchToolScreen';
