import { create } from 'zustand';

import { getErrorMessage } from '../lib/getErrorMessage';

export const useToastStore = create(() => ({ toast: null }));

/** `toast` is `{ title, message?, tone?: 'success' | 'warning', icon? }`. */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function showErrorToast(error) {
  showToast({ title: getErrorMessage(error), tone: 'warning' });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
