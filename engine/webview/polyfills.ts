// Native from iOS 18.2 and Chromium 140.
import 'core-js/modules/es.uint8-array.from-base64';
import 'core-js/modules/es.uint8-array.to-base64';
