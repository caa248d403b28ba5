import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const DISPLAY_DURATION_MS = 7000;

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces the toast on screen, if any. */
export function showToast(toast: ToastContent): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, DISPLAY_DURATION_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

export function useToast(): ToastContent | null {
  return useToastStore((state) => state.toast);
}
