import type { SeededAccount } from '../demoData/seedDemoAccounts';

function formatLogin({ email, password, description, isLoginRefused }: SeededAccount): string {
  const details = isLoginRefused
    ? 'not seeded: its password was changed, or it is locked after wrong attempts'
    : `${password}  (${description})`;
  return `  ${email.padEnd(19)}${details}`;
}

export function formatSummary(
  appInstruction: string,
  apiUrl: string,
  accounts: SeededAccount[],
): string {
  return [
    '',
    'Kilowage is starting. Press Ctrl-C to stop.',
    `  App  ${appInstruction}`,
    `  API  ${apiUrl}`,
    '',
    'Test logins:',
    ...accounts.map(formatLogin),
    '\n',
  ].join('\n');
}
