import { create } from 'zustand';
import { getErrorMessage } from './error-message';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'primary';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}
