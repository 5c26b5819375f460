import type { Browser, Locator, Page } from 'playwright-core';
import type { Credentials } from '../../domain/profile/credentials';
import {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_REACH,
} from '../../src/components/ui/doubleTap';

export const PICTURES = 'build/screens';
const PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 693 };
const SAFE_AREA = { top: 47, bottom: 34 };
const SETTLE_MS = 400;

/** Chromium logs each refused or offline request. The app handles those. */
const FAILED_REQUEST = 'Failed to load resource';

/** The preview in one browser tab, used as a person would use a phone. */
export interface Driver {
  page: Page;
  consoleErrors: string[];
  /** Starts afresh on Welcome, and signs in if given a login. */
  start(login?: Credentials): Promise<void>;
  /** Taps what has this label or text. Of several, it takes the one in front. */
  tap(name: string | RegExp): Promise<void>;
  type(label: string, text: string): Promise<void>;
  see(name: string | RegExp): Promise<void>;
  setSignal(hasSignal: boolean): Promise<void>;
  /** Saves `name.png`, and `name@320.png` from a narrow phone. */
  picture(name: string): Promise<void>;
}

export async function openDriver(
  browser: Browser,
  url: string,
): Promise<Driver> {
  const page = await browser.newPage({
    viewport: PHONE,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(45_000);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA,
  });

  const consoleErrors: string[] = [];
  page.on('pageerror', error => consoleErrors.push(String(error.stack)));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith(FAILED_REQUEST)
    ) {
      consoleErrors.push(message.text());
    }
  });

  function find(name: string | RegExp): Locator {
    return page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .last();
  }

  let lastTap = { x: 0, y: 0 };
  async function tap(name: string | RegExp): Promise<void> {
    const control = find(name);
    await control.click({ trial: true });
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = (await control.boundingBox()) ?? {};
    const centre = { x: x + width / 2, y: y + height / 2 };
    // The app would take two quick taps on one spot for a double tap.
    if (
      Math.hypot(centre.x - lastTap.x, centre.y - lastTap.y) <=
      DOUBLE_TAP_REACH + 1
    ) {
      await page.waitForTimeout(DOUBLE_TAP_MS);
    }
    await control.click();
    lastTap = centre;
  }

  async function shoot(path: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path });
  }

  const driver: Driver = {
    page,
    consoleErrors,
    async start(login) {
      await driver.setSignal(true);
      await page.goto('about:blank');
      await devTools.send('Storage.clearDataForOrigin', {
        origin: url,
        storageTypes: 'all',
      });
      await page.goto(url);
      await driver.see('Sign in / Create account');
      if (login) {
        await driver.tap('Sign in / Create account');
        await driver.type('Email', login.email);
        await driver.type('Password', login.password);
        await driver.tap('Sign in');
      }
    },
    tap,
    see: name => find(name).waitFor(),
    type: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    async setSignal(hasSignal) {
      await page.context().setOffline(!hasSignal);
      // Not every Chromium tells the page.
      await page.evaluate(
        name => window.dispatchEvent(new Event(name)),
        hasSignal ? 'online' : 'offline',
      );
    },
    async picture(name) {
      await page.getByRole('status').waitFor({ state: 'hidden' });
      await shoot(`${PICTURES}/${name}.png`);
      // An open sheet would not follow a change of height.
      const hasSheet = (await page.locator('[aria-modal]').count()) > 0;
      await page.setViewportSize({
        ...NARROW_PHONE,
        ...(hasSheet && { height: PHONE.height }),
      });
      await shoot(`${PICTURES}/${name}@320.png`);
      await page.setViewportSize(PHONE);
    },
  };
  return driver;
}
