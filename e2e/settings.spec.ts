import { expect, test } from './support/fixtures';
import { createProfileRow } from './support/rows';

const BACKGROUND_COLORS = { light: 'rgb(246, 246, 250)', dark: 'rgb(0, 0, 0)' };

test('appearance and haptics persist, and About explains the app', async ({ startApp }) => {
  const { page, settings } = await startApp([createProfileRow()]);
  const expectTheme = (theme: 'light' | 'dark') =>
    expect(settings.root).toHaveCSS('background-color', BACKGROUND_COLORS[theme]);

  await settings.openScreen('Appearance and language');
  await expectTheme('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme('dark');
  await settings.selectRadio('Light');
  await expectTheme('light');
  await page.emulateMedia({ colorScheme: 'light' });
  await settings.selectRadio('Dark');
  await expectTheme('dark');
  await settings.getSwitch('Haptics').tap();
  await expect(settings.getSwitch('Haptics')).not.toBeChecked();

  await page.reload();
  await settings.openScreen('Appearance and language');
  await expectTheme('dark');
  await expect(settings.getSwitch('Haptics')).not.toBeChecked();

  await settings.goBack();
  await settings.openScreen('About');
  await settings.expectText(/Version \d+\.\d+/, 'How estimates are worked out', 'Who sees it');
});
