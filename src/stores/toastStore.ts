import { create } from 'zustand';
import { registerAccountData } from './accountData';

export interface Toast {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

registerAccountData({ unloadData: hideToast });
