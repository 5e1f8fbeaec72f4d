import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the production entry renders the Sign in screen', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const Root = getRootComponent();

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});
