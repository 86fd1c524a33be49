import { createStore } from 'zustand/vanilla';

interface Toast {
  readonly tone: 'success' | 'error';
  readonly message: string;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(tone: Toast['tone'], message: string): void {
  toastStore.setState({ toast: { tone, message } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
