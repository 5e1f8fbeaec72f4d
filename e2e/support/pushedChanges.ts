import type { Change } from '@kilowage/core';
import type { Page } from '@playwright/test';

/** Returns a live list of the changes that `page` pushes from now on. */
export function recordPushedChanges(page: Page) {
  const pushedChanges: Change[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/sync')) {
      pushedChanges.push(...request.postDataJSON().changes);
    }
  });
  return pushedChanges;
}
