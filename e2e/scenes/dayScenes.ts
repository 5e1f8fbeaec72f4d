import { expect } from '@playwright/test';
import { swipeLeft } from '../pages/gestures';
import { startDemoSession } from './demoAccount';
import { inspectAndClose, inspectScreen, type SceneGroup } from './sceneGroup';

export const visitDayScenes: SceneGroup = async (context) => {
  const { page, dashboard, editor, log } = context.app;
  await startDemoSession(context);
  await inspectScreen(context, 'Dashboard', 'Got your stub');
  await dashboard.goalCard.root.tap();
  await inspectScreen(context, 'Goal', 'Remove goal');
  await dashboard.goBack();

  await dashboard.openDay('Fri, Nov 20');
  await inspectScreen(context, 'Day Editor, on a new day', 'Same as Thu');
  await editor.closeEditor();
  await dashboard.openToday();
  await inspectScreen(context, 'Day Editor', 'Same as Wed');
  await editor.tapRow('Today,');
  await inspectAndClose(context, 'Choose a date');
  for (const title of ['Rates for this day', 'Add extra', 'Repeat on…']) {
    await editor.tapButton(title);
    await inspectAndClose(context, title);
  }
  await editor.fillHours({ OT1: '1.25' });
  await editor.tapButton('Save');
  await inspectScreen(context, 'Day Editor, with a field error', 'Use half-hour steps');
  await editor.tapButton('Close');
  await inspectAndClose(context, 'Discard changes?', 'Discard');

  await log.openTab('Log');
  await log.selectRadio('Calendar');
  await inspectScreen(context, 'Log calendar', 'November 2026');
  await log.selectRadio('List');
  await log.tapRow('Nov 16 – 22');
  await inspectAndClose(context, 'Choose a period');
  await swipeLeft(log.getRow('Thu, Nov 19 ·'));
  await inspectScreen(context, 'Log, with a swiped row', 'Delete');
  await log.tapButton('Delete');
  await inspectAndClose(context, 'Delete Thu, Nov 19?', 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await context.inspectScene('Toast');
};
