import { visitDayScenes } from './dayScenes';
import { visitHistoryScenes } from './historyScenes';
import { visitLargeValueScenes } from './largeValueScenes';
import { visitNewAccountScenes } from './newAccountScenes';
import { visitPayProfileScenes } from './payProfileScenes';
import type { SceneGroup } from './sceneGroup';
import { visitSettingsScenes } from './settingsScenes';
import { visitSyncScenes } from './syncScenes';

/** Every screen, sheet and dialog belongs to one of these groups. */
export const SCENE_GROUPS: Record<string, SceneGroup> = {
  'sign-in, onboarding and empty states': visitNewAccountScenes,
  'Dashboard, Day Editor and Log': visitDayScenes,
  'History and pay stubs': visitHistoryScenes,
  'pay profile editors': visitPayProfileScenes,
  'records and account settings': visitSettingsScenes,
  'sync states': visitSyncScenes,
  'large values': visitLargeValueScenes,
};
