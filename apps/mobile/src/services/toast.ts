import { showMessage, type MessageOptions } from 'react-native-flash-message';

export interface Toast {
  tone: 'success' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends MessageOptions {
  toast?: Toast;
}

export function showToast(toast: Toast): void {
  const message: ToastMessage = { message: toast.message, toast };
  showMessage(message);
}
