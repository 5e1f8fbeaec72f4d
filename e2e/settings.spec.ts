import { expectTheme } from './support/deviceSettings';
import { expect, test } from './support/fixtures';
import { createProfileRow } from './support/rows';

test('appearance and haptics persist, and About explains the app', async ({ startApp }) => {
  const { page, settings } = await startApp([createProfileRow()]);

  await settings.openScreen('Appearance and language');
  await expectTheme(page, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme(page, 'dark');
  await settings.selectRadio('Light');
  await expectTheme(page, 'light');
  await page.emulateMedia({ colorScheme: 'light' });
  await settings.selectRadio('Dark');
  await expectTheme(page, 'dark');
  await settings.getSwitch('Haptics').tap();
  await expect(settings.getSwitch('Haptics')).not.toBeChecked();

  await page.reload();
  await settings.openScreen('Appearance and language');
  await expectTheme(page, 'dark');
  await expect(settings.getSwitch('Haptics')).not.toBeChecked();

  await settings.goBack();
  await settings.openScreen('About');
  await settings.expectText(/Version \d+\.\d+/, 'How estimates are worked out', 'Who sees it');
});
