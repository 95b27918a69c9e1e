import { registerApp } from '../../src/registerApp';
import { createBrowserServices } from './createBrowserServices';
import { keepTouchesWithGestures } from './stand-ins/keepTouchesWithGestures';

keepTouchesWithGestures();
void createBrowserServices().then(registerApp);
