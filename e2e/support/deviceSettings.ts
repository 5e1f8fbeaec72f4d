import { expect, type Page } from '@playwright/test';

const BACKGROUND_COLORS = { light: 'rgb(246, 246, 250)', dark: 'rgb(0, 0, 0)' };
type ColorScheme = keyof typeof BACKGROUND_COLORS;

export async function expectTheme(page: Page, colorScheme: ColorScheme) {
  await expect(page.locator('#root main').last()).toHaveCSS(
    'background-color',
    BACKGROUND_COLORS[colorScheme],
  );
}

/** Changes the phone's color scheme, and waits for the app to apply it. */
export async function setDeviceColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  await expectTheme(page, colorScheme);
}

/** Changes the phone's language to the BCP 47 `languageTag`, and waits for the app's text to change. */
export async function setDeviceLanguage(page: Page, languageTag: string) {
  const previousText = await page.evaluate((tag) => {
    const text = document.body.textContent;
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
    return text;
  }, languageTag);
  await page.waitForFunction((text) => document.body.textContent !== text, previousText);
}
