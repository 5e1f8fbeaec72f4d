import type { App } from '../pages/createApp';
import type { Region } from '../pages/Region';
import type { SeedRow, TestAccount } from '../support/accounts';
import type { RequestFailure } from '../support/ConsoleMonitor';

export interface SceneContext {
  app: App;
  apiUrl: string;
  createAccount(rows?: SeedRow[]): Promise<TestAccount>;
  allowFailedRequests(...failures: RequestFailure[]): void;
  /** Called once for each screen, sheet, dialog or state, while it is displayed. */
  inspectScene(name: string): Promise<void>;
}

/** Navigates through related scenes, starting from a new install. */
export type SceneGroup = (context: SceneContext) => Promise<void>;

/** Waits for the focused screen to contain `expectedText`, and inspects it. */
export async function inspectScreen(context: SceneContext, name: string, expectedText: string) {
  await context.app.screen.expectText(expectedText);
  await context.inspectScene(name);
}

/** Waits for the sheet or dialog named `title`, inspects it, and leaves it open. */
export async function inspectOverlay(context: SceneContext, title: string): Promise<Region> {
  const overlay = context.app.screen.getDialog(title);
  await overlay.expectHeading(title);
  await context.inspectScene(title);
  return overlay;
}

export async function inspectAndClose(context: SceneContext, title: string, buttonName = 'Close') {
  const overlay = await inspectOverlay(context, title);
  await overlay.closeWithButton(buttonName);
}
