import { asyncKeyValueStore } from '../../src/adapters/asyncKeyValueStore';
import { createNativeServices } from '../../src/adapters/createNativeServices';
import { registerApp } from '../../src/registerApp';
import { FakeBilling } from '../../test/fakes/FakeBilling';

registerApp({ ...createNativeServices(), billing: new FakeBilling(asyncKeyValueStore) });
