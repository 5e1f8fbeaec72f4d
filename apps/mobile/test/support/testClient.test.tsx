import { createClientPair } from './testClient';

test('syncs a day between two clients under the React Native preset', async () => {
  const { api, first, second } = await createClientPair();
  api.expireAccessTokens();
  const day = await first.saveDay();
  await first.syncNow();
  await second.syncNow();
  expect(await second.findDay()).toEqual(day);
});
