import { registerApp } from '../../src/registerApp';
import { createBrowserServices } from './createBrowserServices';
import { endDetachedTouches } from './stand-ins/endDetachedTouches';
import { followBrowserFontSize } from './stand-ins/followBrowserFontSize';
import { keepTouchesWithGestures } from './stand-ins/keepTouchesWithGestures';

import './preview.css';

keepTouchesWithGestures();
endDetachedTouches();
followBrowserFontSize();
void createBrowserServices().then(registerApp);
