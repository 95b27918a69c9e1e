export { CropScreen as default } from '../../src/features/crop/CropScreen';
