import { SCENE_GROUPS } from './scenes';
import { listAxeViolations, listLayoutDefects, waitForStableDom } from './scenes/audits';
import { setDeviceColorScheme, setDeviceLanguage } from './support/deviceSettings';
import { expect, test } from './support/fixtures';

/** Color is independent of language. English is last, because the page objects use its labels. */
const VARIANTS = [
  { colorScheme: 'dark', languageTag: 'es-US' },
  { colorScheme: 'light', languageTag: 'en-US' },
] as const;

test.use({ viewport: { width: 320, height: 568 } });

for (const [groupName, visitScenes] of Object.entries(SCENE_GROUPS)) {
  test(`no axe violation or overflow at 320 wide: ${groupName}`, async ({
    app,
    page,
    apiUrl,
    createAccount,
    allowFailedRequests,
  }) => {
    test.slow();

    async function inspectScene(sceneName: string) {
      for (const { colorScheme, languageTag } of VARIANTS) {
        await setDeviceColorScheme(page, colorScheme);
        await setDeviceLanguage(page, languageTag);
        await waitForStableDom(page);
        const defects = [...(await listLayoutDefects(page)), ...(await listAxeViolations(page))];
        expect.soft(defects, `${sceneName} (${colorScheme}, ${languageTag})`).toEqual([]);
      }
    }

    await visitScenes({ app, apiUrl, createAccount, allowFailedRequests, inspectScene });
  });
}
