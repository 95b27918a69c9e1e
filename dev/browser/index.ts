import { registerApp } from '../../src/registerApp';
import { createBrowserServices } from './createBrowserServices';
import { endDetachedTouches } from './stand-ins/endDetachedTouches';
import { keepTouchesWithGestures } from './stand-ins/keepTouchesWithGestures';

import './preview.css';

keepTouchesWithGestures();
endDetachedTouches();
void createBrowserServices().then(registerApp);
