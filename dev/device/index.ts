import { createNativeServices } from '../../src/adapters/createNativeServices';
import { registerApp } from '../../src/registerApp';

registerApp(createNativeServices());
