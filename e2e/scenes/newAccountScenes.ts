import { generateCredentials } from '../support/accounts';
import { inspectAndClose, inspectScreen, type SceneGroup } from './sceneGroup';

export const visitNewAccountScenes: SceneGroup = async (context) => {
  const { page, auth, screen, dashboard, settings } = context.app;
  context.allowFailedRequests(401);
  await page.goto('/');
  await inspectScreen(context, 'Sign in', 'Forgot password?');
  await auth.submitCredentials(generateCredentials());
  await inspectScreen(context, 'Sign in, refused', 'Wrong e-mail or password.');
  await auth.tapButton('Forgot password?');
  await inspectScreen(context, 'Reset password', 'Use your recovery code');
  await auth.goBack();
  await auth.tapButton('Sign up');
  await auth.tapButton('Create account');
  await inspectScreen(context, 'Sign up, with field errors', 'Use at least');

  const { email, password } = generateCredentials();
  await auth.fillFields({ 'E-mail': email, Password: password });
  await auth.tapButton('Create account');
  for (const step of [1, 2, 3]) {
    await inspectScreen(context, `Onboarding step ${step}`, `Step ${step} of 3`);
    await screen.tapButton('Skip');
  }

  await inspectScreen(context, 'Dashboard, empty', 'No shifts this period');
  await dashboard.openToday();
  await inspectScreen(context, 'Day Editor, without a rate', 'Add your Regular rate first');
  await screen.fillFields({ 'Regular rate': '50' });
  await screen.tapButton('Continue');
  await inspectScreen(context, 'Day Editor, empty', '0 h total');
  await screen.closeWithButton('Close');
  await dashboard.tapRow('Set goal');
  await inspectScreen(context, 'Goal, empty', 'Pick a target');
  await screen.goBack();
  await screen.openTab('Log');
  await inspectScreen(context, 'Log, empty', 'No shifts this period');
  await screen.openTab('History');
  await inspectScreen(context, 'History, empty', 'No history yet.');
  await settings.openScreen('Your records');
  await settings.tapRow('This period');
  await inspectAndClose(context, 'Export Nov 16 – 22, 2026');
  await settings.goBack();
  await settings.openScreen('Rates', 'Rate sets');
  await inspectScreen(context, 'Rate sets, empty', 'More than one rate?');
};
