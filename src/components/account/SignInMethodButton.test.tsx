import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '@test/createTestServices';
import { renderWithServices } from '@test/renderWithServices';

import { SignInMethodButton } from './SignInMethodButton';

const NativeButton = () => <Text>Native button</Text>;

test("a provider's own button replaces the app's", async () => {
  const { services, adapters } = await createTestServices();
  adapters.identityProviders.apple.SignInButton = NativeButton;

  renderWithServices(<SignInMethodButton method="apple" isLoading={false} onPress={jest.fn()} />, services);

  expect(await screen.findByText('Native button')).toBeOnTheScreen();
});
