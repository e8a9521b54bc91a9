import { createSnackbarStore } from './snackbarStore';

test('a message expires when another replaces it', () => {
  const { showMessage } = createSnackbarStore().getState();
  const onExpire = jest.fn();
  showMessage({ text: 'First', onExpire });

  showMessage({ text: 'Second' });

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a message whose action was pressed does not expire', () => {
  const { showMessage, pressAction, expireMessage } = createSnackbarStore().getState();
  const onExpire = jest.fn();
  showMessage({ text: 'Deleted', action: { label: 'Undo', onPress: jest.fn() }, onExpire });

  pressAction();
  expireMessage();

  expect(onExpire).not.toHaveBeenCalled();
});
