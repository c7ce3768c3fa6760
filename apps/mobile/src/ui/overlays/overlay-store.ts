import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Action } from '../controls/button';
import { motion, type Tone } from '../tokens';

export interface Question {
  title: string;
  message?: string;
  /** Says what will happen: "Cancel booking", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Toast {
  message: string;
  tone: Tone;
  action?: Action;
}

interface OverlayState {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: Toast | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  question: null,
  toast: null,
}));

/** Asks in a dialog. Dismissing it, or asking something else meanwhile, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useOverlayStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlayStore.setState({ question: null });
      resolve(confirmed);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string, options: Partial<Omit<Toast, 'message'>> = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  useOverlayStore.setState({ toast: { message, tone: 'good', ...options } });
  const needsTime = options.action !== undefined || options.tone === 'bad';
  clearTimeout(toastTimer);
  toastTimer = setTimeout(dismissToast, needsTime ? motion.longToastMs : motion.toastMs);
}

export function dismissToast(): void {
  useOverlayStore.setState({ toast: null });
}
