import { RecordsPage } from '../pages/RecordsPage';
import { TODAY } from '../support/clock';
import { createDayRow, createProfileRow } from '../support/rows';
import { inspectAndClose, inspectOverlay, inspectScreen, type SceneGroup } from './sceneGroup';

export const visitSettingsScenes: SceneGroup = async (context) => {
  const { page, settings } = context.app;
  const account = await context.createAccount([createProfileRow(), createDayRow(TODAY)]);
  await context.app.startSession(account);
  for (const title of ['Appearance and language', 'About', 'Delete account']) {
    await settings.openScreen(title);
    await context.inspectScene(title);
    await settings.goBack();
  }

  const records = new RecordsPage(page);
  await records.openRecords();
  await context.inspectScene('Your records');
  const backup = JSON.parse((await records.saveBackup()).text);
  const rows = [createDayRow(TODAY, { ot1Hours: 2 }), createDayRow('2026-11-18')];
  await records.pickBackup(JSON.stringify({ ...backup, rows }));
  await inspectAndClose(context, 'Restore a backup');
  await records.pickBackup('{}');
  await inspectAndClose(context, "Can't restore this file");
  await records.goBack();

  await settings.openScreen('Account');
  await context.inspectScene('Account');
  await settings.tapRow('Change password');
  await inspectScreen(context, 'Change password', 'Pick a new password');
  await settings.goBack();
  await settings.tapRow('Recovery code');
  await inspectScreen(context, 'Recovery code form', 'Your way back in');
  await settings.fillFields({ Password: account.password });
  await settings.tapButton('Create recovery code');
  await inspectScreen(context, 'Recovery code', 'Save this code now');
  await settings.goBack();
  await settings.goBack();
  await settings.tapRow('Sign out');
  await inspectOverlay(context, 'Sign out?');
};
