import { expect, test } from './fixtures';

const WIDE_VIEWPORT = { width: 1280, height: 900 };

test('a second tab shows a notice, and starts when the first closes', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const secondTab = await context.newPage();
  const notice = secondTab.getByRole('heading', { name: 'Kilowage is open in another tab' });

  await secondTab.goto('/');
  await expect(notice).toBeVisible();

  await page.close();
  await expect(secondTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a desktop window shows a centered phone-sized frame', async ({ openPhone }) => {
  const desktop = await openPhone({ viewport: WIDE_VIEWPORT, isMobile: false, hasTouch: false });
  await desktop.goto('/');

  await expect(desktop).toHaveTitle(/Kilowage/);
  expect(await desktop.locator('#root').boundingBox()).toEqual({
    x: 445,
    y: 28,
    width: 390,
    height: 844,
  });
});

test('a touch tablet uses its full width', async ({ openPhone }) => {
  const tablet = await openPhone({ viewport: WIDE_VIEWPORT });
  await tablet.goto('/');

  expect(await tablet.locator('#root').boundingBox()).toEqual({ x: 0, y: 0, ...WIDE_VIEWPORT });
});
