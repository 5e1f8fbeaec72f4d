import { generateCredentials } from './support/accounts';
import { test } from './support/fixtures';
import { createProfileRow, createWeekRows } from './support/rows';

const WRONG_PASSWORD_MESSAGE = "That isn't your current password";
const LOGIN_ROUTE = '**/auth/login';

test('each sign-in failure has its own message', async ({
  app: { page, auth, dashboard },
  apiUrl,
  request,
  createAccount,
  allowFailedRequests,
}) => {
  allowFailedRequests(401, 429, 'network');
  const account = await createAccount([createProfileRow()]);
  const wrongCredentials = { email: (await createAccount()).email, password: 'wrong password' };
  await page.goto('/');

  await auth.submitCredentials({ ...account, email: 'worker' });
  await auth.expectFieldError('E-mail', 'Enter an e-mail address');
  await auth.submitCredentials(wrongCredentials);
  await auth.expectText('Wrong e-mail or password.');

  for (let attempt = 2; attempt <= 10; attempt += 1) {
    await request.post(`${apiUrl}/auth/login`, { data: wrongCredentials });
  }
  await auth.tapButton('Sign in');
  await auth.expectText(/Too many attempts\. Try again in 1[45] minutes\./);

  await page.route(LOGIN_ROUTE, (route) => route.abort());
  await auth.submitCredentials(account);
  await auth.expectText('No network.');

  // The request is never answered. Its 15 s timeout is native, so the test clock cannot skip it.
  await page.route(LOGIN_ROUTE, () => undefined);
  const failedRequest = page.waitForEvent('requestfailed', { timeout: 30_000 });
  await auth.tapButton('Try again');
  await failedRequest;
  await auth.expectText('The server took too long to answer.');

  await page.unroute(LOGIN_ROUTE);
  await auth.tapButton('Try again');
  await dashboard.expectTakeHome('$0.00');
});

test('a password is changed, and reset with a recovery code', async ({
  startApp,
  allowFailedRequests,
}) => {
  allowFailedRequests(400, 401);
  const { account, auth, dashboard, screen, settings } = await startApp([
    createProfileRow(),
    ...createWeekRows('2026-11-16'),
  ]);
  const changedPassword = generateCredentials().password;
  const resetPassword = generateCredentials().password;

  await settings.openScreen('Account', 'Change password');
  await screen.fillFields({ 'Current password': 'wrong password', 'New password': 'short' });
  await screen.tapButton('Change password');
  await screen.expectFieldError('New password', 'Use at least 8 characters');
  await screen.fillFields({ 'New password': changedPassword });
  await screen.tapButton('Change password');
  await screen.expectFieldError('Current password', WRONG_PASSWORD_MESSAGE);
  await screen.fillFields({ 'Current password': account.password, 'New password': 'password' });
  await screen.tapButton('Change password');
  await screen.expectFieldError('New password', 'That password is too common.');
  await screen.fillFields({ 'New password': changedPassword });
  await screen.closeWithButton('Change password');
  await screen.goBack();

  await dashboard.openTab('Dashboard');
  await dashboard.tapButton('Create recovery code');
  await screen.fillFields({ Password: account.password });
  await screen.tapButton('Create recovery code');
  await screen.expectFieldError('Password', WRONG_PASSWORD_MESSAGE);
  await screen.fillFields({ Password: changedPassword });
  await screen.tapButton('Create recovery code');
  const recoveryCode = await screen.root.getByTestId('recovery-code').innerText();
  await screen.closeWithButton('I saved it');
  await dashboard.expectNoText('Protect your log');

  await settings.signOut();
  await auth.fillFields({ 'E-mail': account.email });
  await auth.tapButton('Forgot password?');
  await screen.fillFields({ 'Recovery code': 'AAAA-BBBB', 'New password': resetPassword });
  await screen.tapButton('Reset password');
  await screen.expectText("That e-mail and recovery code don't match");
  await screen.fillFields({ 'Recovery code': recoveryCode });
  await screen.closeWithButton('Reset password');
  await auth.expectText('Password reset.');
  await auth.signIn({ email: account.email, password: resetPassword });
  await dashboard.expectGross('$2,000.00');
});

test('unsynced changes stay with their user after a sign-out', async ({
  startApp,
  context,
  createAccount,
  allowFailedRequests,
}) => {
  allowFailedRequests('network');
  const app = await startApp([createProfileRow()]);
  const { auth, dashboard, settings } = app;
  await context.setOffline(true);
  await app.logToday({ Regular: '8' });

  await settings.openScreen('Delete account');
  await settings.expectText('Deleting your account needs a connection');
  await settings.goBack();
  await settings.tapRow('Sign out');
  await settings.signOutDialog.expectText("1 change hasn't synced yet.");
  await settings.signOutDialog.closeWithButton('Sign out');

  await context.setOffline(false);
  await auth.signIn(await createAccount([createProfileRow()]));
  await dashboard.expectTakeHome('$0.00');
  await settings.signOut();
  await auth.signIn(app.account);
  await dashboard.expectGross('$400.00');
  await settings.waitForSync();
});
