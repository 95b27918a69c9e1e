import type { CDPSession, Page } from '@playwright/test';

const DISPLAYS = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

interface Device {
  display: keyof typeof DISPLAYS;
  colorScheme: 'dark' | 'light';
  locale: 'en-US' | 'es-ES';
  textPercent: number;
}

/** The device that the tours are written for. */
export const DEFAULT_DEVICE: Device = {
  display: 'phone',
  colorScheme: 'dark',
  locale: 'en-US',
  textPercent: 100,
};

/** Spanish has the longer texts, so it goes with the smallest display. */
export const DEVICES: Device[] = [
  DEFAULT_DEVICE,
  { display: 'phone', colorScheme: 'light', locale: 'en-US', textPercent: 200 },
  { display: 'small', colorScheme: 'light', locale: 'es-ES', textPercent: 100 },
  { display: 'small', colorScheme: 'dark', locale: 'es-ES', textPercent: 200 },
  { display: 'tablet', colorScheme: 'light', locale: 'es-ES', textPercent: 100 },
  { display: 'landscape', colorScheme: 'dark', locale: 'en-US', textPercent: 100 },
];

/** Changes the display and the system's settings under the running app. */
export async function emulateDevice(
  page: Page,
  session: CDPSession,
  device: Device,
): Promise<void> {
  const { insets, ...viewportSize } = DISPLAYS[device.display];
  await page.setViewportSize(viewportSize);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme: device.colorScheme });
  await page.evaluate(({ locale, textPercent }) => {
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
    document.documentElement.style.fontSize = `${textPercent}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, device);
}
