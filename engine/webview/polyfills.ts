// Native from iOS 17.4 and Chromium 114.
import 'core-js/modules/es.array-buffer.transfer';
