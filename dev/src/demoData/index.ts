export { createAccount, pushChanges } from './accountApi';
export { generateBenchmarkChanges, generateDemoChanges } from './generateChanges';
export { DEMO_LOGIN, EMPTY_LOGIN, seedDemoAccounts } from './seedDemoAccounts';
