import { registerApp } from '../../src/registerApp';
import { createBrowserServices } from './createBrowserServices';

void createBrowserServices().then(registerApp);
