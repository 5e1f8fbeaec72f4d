import type { Locator } from '@playwright/test';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_WIDTH = 18;
/** A release in motion starts a fling, during which Chromium suppresses the next tap. */
const SWIPE_RELEASE_DELAY_SECONDS = 0.1;

/** Playwright's touchscreen only taps, so other gestures go through the DevTools protocol. */
async function createTouchDispatcher(target: Locator) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const page = target.page();
  const cdpSession = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', offsetX = 0, delaySeconds = 0) =>
    cdpSession.send('Input.dispatchTouchEvent', {
      type,
      timestamp: Date.now() / 1000 + delaySeconds,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [{ x: box.x + box.width / 2 + offsetX, y: box.y + box.height / 2 }],
    });
}

export async function swipeLeft(target: Locator) {
  const dispatchTouch = await createTouchDispatcher(target);
  await dispatchTouch('touchStart');
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', -step * SWIPE_STEP_WIDTH);
  }
  await dispatchTouch('touchEnd', 0, SWIPE_RELEASE_DELAY_SECONDS);
}

/** Presses `target` until `waitForRelease` resolves. */
export async function holdTouch(target: Locator, waitForRelease: () => Promise<void>) {
  const dispatchTouch = await createTouchDispatcher(target);
  await dispatchTouch('touchStart');
  await waitForRelease();
  await dispatchTouch('touchEnd');
}

/** Queues both taps at once, so that the second does not wait for the effects of the first. */
export async function tapTwice(target: Locator) {
  const dispatchTouch = await createTouchDispatcher(target);
  const eventTypes = ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const;
  await Promise.all(eventTypes.map((type) => dispatchTouch(type)));
}
