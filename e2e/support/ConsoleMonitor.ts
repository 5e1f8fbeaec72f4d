import type { BrowserContext } from '@playwright/test';

/** An HTTP status, or 'network' for a request without a response (offline or aborted). */
export type RequestFailure = number | 'network';

/** Chromium logs each failed request as a console error that starts with this text. */
function getMessagePrefix(failure: RequestFailure) {
  const cause =
    failure === 'network' ? 'net::ERR_' : `the server responded with a status of ${failure}`;
  return `Failed to load resource: ${cause}`;
}

/** Collects the console errors, console warnings and uncaught exceptions of one test. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPrefixes: string[] = [];

  watchContext(context: BrowserContext) {
    context.on('weberror', (webError) => {
      const error = webError.error();
      this.messages.push(error.stack || error.message);
    });
    context.on('console', (message) => {
      if (['error', 'warning', 'assert'].includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  allowFailedRequests(failures: RequestFailure[]) {
    this.allowedPrefixes.push(...failures.map(getMessagePrefix));
  }

  listUnexpectedMessages() {
    return this.messages.filter(
      (message) => !this.allowedPrefixes.some((prefix) => message.startsWith(prefix)),
    );
  }
}
