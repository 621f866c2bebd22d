import { createRequiredContext } from '../utils/createRequiredContext';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

/** A toast is drawn beneath sheets and dialogs, so those show their errors inline. */
export const [ToastContext, useToast] =
  createRequiredContext<(options: ToastOptions) => void>('ToastContext');
