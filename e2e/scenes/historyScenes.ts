import { startDemoSession } from './demoAccount';
import { inspectAndClose, inspectScreen, type SceneGroup } from './sceneGroup';

export const visitHistoryScenes: SceneGroup = async (context) => {
  const { history, breakdown, payStub } = context.app;
  await startDemoSession(context);
  await history.openTab('History');
  await inspectScreen(context, 'History', 'Gross per period');
  await history.tapButton('Year 2026');
  await inspectAndClose(context, 'Choose a year');
  await history.yearCard.root.tap();
  await inspectScreen(context, 'Year Detail', '2026 breakdown');
  await breakdown.tapButton('Export');
  await inspectAndClose(context, 'Export 2026');
  await breakdown.goBack();

  await history.openShortPeriod();
  await inspectScreen(context, 'Period Detail', 'Your stub is');
  await breakdown.tapRow('Your stub is');
  await inspectScreen(context, 'Pay stub result', 'On the stub');
  await payStub.tapButton('Remove stub');
  await inspectAndClose(context, 'Remove this stub?', 'Cancel');
  await payStub.tapButton('Edit stub');
  await inspectScreen(context, 'Pay stub form', 'Compare with my log');
};
