import type { StoreApi } from 'zustand/vanilla';

/** State that a service publishes. Hooks read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type Unsubscribe = () => void;
