import { startDemoSession } from './demoAccount';
import { inspectAndClose, inspectOverlay, inspectScreen, type SceneGroup } from './sceneGroup';

export const visitPayProfileScenes: SceneGroup = async (context) => {
  const { settings } = context.app;
  await startDemoSession(context);
  await settings.waitForSync();
  await context.inspectScene('Settings');

  await settings.openScreen('Rates');
  await context.inspectScene('Rates');
  await settings.tapRow('Back-dated raise');
  await inspectAndClose(context, 'Back-dated raise');
  await settings.tapRow('Rate sets');
  await inspectScreen(context, 'Rate sets', 'Add rate set');
  await settings.tapRow('Storm');
  const rateSetSheet = await inspectOverlay(context, 'Edit rate set');
  await rateSetSheet.tapButton('Delete rate set');
  await inspectAndClose(context, 'Delete this rate set?', 'Cancel');
  await rateSetSheet.closeWithButton('Close');
  await settings.goBack();
  await settings.goBack();

  for (const title of ['Pay period', 'Mileage rate']) {
    await settings.openScreen(title);
    await context.inspectScene(title);
    await settings.goBack();
  }

  await settings.openScreen('Taxes and dues');
  await context.inspectScene('Taxes and dues');
  await settings.tapButton('Work it out from a pay stub');
  await inspectAndClose(context, 'From a pay stub');
  await settings.tapRow('401(k)');
  await inspectAndClose(context, 'Edit deduction');
  await settings.fillFields({ Federal: '15' });
  await settings.tapButton('Save');
  await inspectOverlay(context, 'When does this start?');
};
