import { generateDemoChanges } from '@kilowage/dev/demoData';
import { TODAY } from '../support/clock';
import type { SceneContext } from './sceneGroup';

/** Signs in to a new account that has the demo account's rows. */
export async function startDemoSession({ app, createAccount }: SceneContext) {
  const account = await createAccount(generateDemoChanges(TODAY));
  await app.startSession(account);
  return account;
}
