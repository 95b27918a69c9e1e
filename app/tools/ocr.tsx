export { OcrScreen as default } from '../../src/features/ocr/OcrScreen';
