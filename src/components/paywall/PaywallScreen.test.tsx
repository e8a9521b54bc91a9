import { screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { renderWithServices } from '@test/renderWithServices';

import { PaywallScreen } from './PaywallScreen';

test.each([
  [{ kind: 'minutes', requiredMinutes: 1 }, /needs 1 minute\.\s+Today's free minutes are used up/],
  [{ kind: 'captions' }, /free minutes of live captions are used up/],
  [{ kind: 'ads' }, /nothing in the way/],
])('the Paywall says why %j opened it', async (trigger, expectedReason) => {
  const { services, backend } = await createTestServices();
  services.usage.applyServerUsage({ ...backend.state.usage, minutesUsed: 60 });
  services.paywall.open({ trigger });

  renderWithServices(<PaywallScreen />, services);

  await screen.findByText('$39.99', {}, { timeout: 20_000 });
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});
