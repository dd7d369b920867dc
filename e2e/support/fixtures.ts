import { expect, test as baseTest } from '@playwright/test';
import { createSession } from './apiSession';
import { Device } from './Device';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  reducedMotion: 'reduce',
};
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

export const test = baseTest.extend({
  /**
   * Opens a phone, signed in to a new account unless `session` names one or is null. Other options, such as
   * `colorScheme`, `locale` and `viewport`, go to the browser context. An uncaught error in the app fails the test.
   */
  async openDevice({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async ({ session, ...contextOptions } = {}) => {
      const options = { ...PHONE_OPTIONS, ...contextOptions };
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(`${process.env.PREVIEW_URL}&app`);

      const deviceSession =
        session === undefined ? await createSession({ language: options.locale.slice(0, 2) }) : session;
      if (deviceSession) {
        await page.evaluate(async (newSession) => {
          await window.preview.services.startup;
          await window.preview.services.startSession(newSession);
        }, deviceSession);
      }
      return new Device(page, devTools, deviceSession);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
