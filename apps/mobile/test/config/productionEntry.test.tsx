import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { flushUpdates } from '../support/interactions';

// Loaded outside the test, so that transforming the app does not count towards the test timeout.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

test('the production entry renders the Sign in screen', async () => {
  // Expo first registers a fallback under the same key.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([key]) => key === 'main');
  const Root = getRootComponent();

  jest.useFakeTimers();
  render(<Root />);
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});
