export { WatermarkScreen as default } from '../../src/features/watermark/WatermarkScreen';
