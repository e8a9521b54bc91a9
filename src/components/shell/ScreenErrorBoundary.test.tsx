import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '@test/createTestServices';
import { renderWithServices } from '@test/renderWithServices';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useRouter: () => ({ canGoBack: () => false }),
}));

test('a screen that failed to render opens after Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isRecordDamaged = true;
  function RecordView() {
    if (isRecordDamaged) throw new Error('The record is damaged.');
    return <Text>Record</Text>;
  }
  const { services } = await createTestServices();
  renderWithServices(
    <ScreenErrorBoundary>
      <RecordView />
    </ScreenErrorBoundary>,
    services,
  );

  isRecordDamaged = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Record')).toBeOnTheScreen();
});
