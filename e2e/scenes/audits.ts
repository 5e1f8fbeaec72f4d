import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 3;

/** Resolves once the DOM is unchanged for STABLE_FRAME_COUNT consecutive animation frames. */
export async function waitForStableDom(page: Page) {
  await page.evaluate(async (requiredCount) => {
    let stableCount = 0;
    const observer = new MutationObserver(() => (stableCount = 0));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (; stableCount < requiredCount; stableCount += 1) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Runs axe's default rules, which include its best practices. */
export async function listAxeViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens to merge the results of cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Lists text that exceeds an ancestor's width or wraps within a word, and clipped numeric inputs. */
export function listLayoutDefects(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE = 1;
    const defects = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      // Text with `numberOfLines` is truncated by design.
      if (
        !element.checkVisibility({ visibilityProperty: true }) ||
        getComputedStyle(element).textOverflow === 'ellipsis'
      ) {
        continue;
      }
      for (const match of node.data.matchAll(/[\p{L}\d$][\p{L}\d,.%]*/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const isEmail = node.data.includes('@');
        if (range.getClientRects().length > 1 && !isEmail) {
          defects.add(`"${match[0]}" wraps within the word`);
        }
        const { left, right, width } = range.getBoundingClientRect();
        let ancestor: Element | null = element;
        for (; ancestor && width > 0; ancestor = ancestor.parentElement) {
          const { overflowX, transform, display } = getComputedStyle(ancestor);
          // The chart scrolls horizontally.
          if (overflowX === 'auto') break;
          if (display === 'contents') continue;
          const bounds = ancestor.getBoundingClientRect();
          if (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE) {
            defects.add(`"${node.data}" overflows its container`);
          }
          // A swiped row is translated out of its container.
          if (new DOMMatrix(transform).e !== 0) break;
        }
      }
    }
    for (const input of document.querySelectorAll<HTMLInputElement>('[inputmode=decimal]')) {
      if (input.scrollWidth > input.clientWidth + TOLERANCE) {
        defects.add(`"${input.ariaLabel}" clips its value ${input.value}`);
      }
    }
    return [...defects];
  });
}
