import type { Locator } from '@playwright/test';

import type { FakeProvider } from '../../../dev/fakeProvider';
import type { AppDriver } from '../AppDriver';

/** What a tour needs to walk through the screens of one area, from a fresh Library. */
export interface Tour {
  app: AppDriver;
  provider: FakeProvider;
  /** Called on each screen. `content` is an element that appears once the screen has loaded. */
  inspectScreen: (screenName: string, content: Locator) => Promise<void>;
}
