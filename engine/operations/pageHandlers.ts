import type { OperationHandler } from '../runtime/OperationContext';
import { convertOfficeDocumentHandler } from './office/convertOfficeDocumentHandler';

/** The operations that need the DOM and therefore run on the WebView's main thread. */
export const pageHandlers: OperationHandler[] = [convertOfficeDocumentHandler];
