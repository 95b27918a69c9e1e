import type { Locator } from '@playwright/test';

import type { FakeProvider } from '../../../dev/fakeProvider';
import type { AppDriver } from '../AppDriver';

export const LONG_TITLE =
  'Payslip for January with the corrected overtime, holiday allowance and pension contributions (final)';

/** What a tour needs to walk through the screens of one area, from a fresh Library. */
export interface Tour {
  app: AppDriver;
  provider: FakeProvider;
  /** Called on each screen. `content` is an element that appears once the screen has loaded. */
  inspectScreen: (screenName: string, content: Locator) => Promise<void>;
}
