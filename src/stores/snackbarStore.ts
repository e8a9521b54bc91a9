import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
  /** Called once when the message times out or another replaces it, and not when its action is pressed. */
  onExpire?(): void;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Increases with each message, so that each one gets the full duration. */
  messageCount: number;
  showMessage(message: SnackbarMessage): void;
  pressAction(): void;
  expireMessage(): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  return createStore<SnackbarState>((set, get) => ({
    message: null,
    messageCount: 0,
    showMessage(message) {
      get().expireMessage();
      set({ message, messageCount: get().messageCount + 1 });
    },
    pressAction() {
      const { message } = get();
      set({ message: null });
      message?.action?.onPress();
    },
    expireMessage() {
      const { message } = get();
      set({ message: null });
      message?.onExpire?.();
    },
  }));
}
