import { createStore } from 'zustand/vanilla';

interface Toast {
  readonly tone: 'success' | 'error';
  readonly message: string;
}

interface ToastState {
  readonly toast: Toast | null;
  /** Each screen and modal has a host, since it covers those before it. The last one shows the toast. */
  readonly hostIds: readonly string[];
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, hostIds: [] }));

export function registerToastHost(hostId: string): () => void {
  toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    toastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

export function showToast(tone: Toast['tone'], message: string): void {
  toastStore.setState({ toast: { tone, message } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}

export function dismissErrorToast(): void {
  if (toastStore.getState().toast?.tone === 'error') dismissToast();
}
