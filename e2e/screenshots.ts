import { fileURLToPath } from 'node:url';
import { generateDemoChanges } from '@kilowage/dev/demoData';
import { waitForStableDom } from './scenes/audits';
import { setDeviceColorScheme } from './support/deviceSettings';
import { test } from './support/fixtures';

const OUTPUT_PATH = fileURLToPath(new URL('../docs/images/screens.png', import.meta.url));

/** The Thursday of a demo storm week, which has all three hour kinds and per diem. */
const STORM_DATE = '2026-10-01';

const SAFE_AREA_INSETS = { top: 28, bottom: 14 };

const STRIP_STYLE = `
  body { display: flex; gap: 36px; width: max-content; margin: 0; padding: 36px; background: #dadae3 }
  img { width: 390px; border-radius: 30px; box-shadow: 0 0 0 6px #1c1c1e }`;

test.use({ startTime: `${STORM_DATE}T18:42:00-05:00` });

test('write the README screenshots', async ({ page, context, startApp, openPhone }) => {
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  const { dashboard, editor, history, breakdown, payStub } = await startApp(
    generateDemoChanges(STORM_DATE),
  );
  const imageTags: string[] = [];
  async function captureScreen() {
    await waitForStableDom(page);
    const image = await page.screenshot();
    imageTags.push(`<img src="data:image/png;base64,${image.toString('base64')}">`);
  }

  for (const suggestionTitle of ['Got your stub', 'Protect your log']) {
    await dashboard.expectText(suggestionTitle);
    await dashboard.getButton('Dismiss').first().tap();
    await dashboard.expectNoText(suggestionTitle);
  }
  await captureScreen();

  await dashboard.openToday();
  await editor.expectText('Per diem');
  await captureScreen();
  await editor.closeEditor();

  await history.openTab('History');
  await history.expectText('Gross per period');
  await setDeviceColorScheme(page, 'dark');
  await captureScreen();
  await setDeviceColorScheme(page, 'light');

  await history.openShortPeriod();
  await breakdown.tapRow('Your stub is');
  await payStub.expectText('OT2 hours paid as OT1', 'On the stub');
  await captureScreen();

  const stripPage = await openPhone({ isMobile: false, viewport: { width: 1800, height: 1000 } });
  await stripPage.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${imageTags.join('')}`);
  await stripPage.locator('body').screenshot({ path: OUTPUT_PATH });
});
