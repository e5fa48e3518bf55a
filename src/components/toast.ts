import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getUserMessage, logUnexpectedError } from '../utils/UserFacingError';

const NOTICE_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : NOTICE_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  logUnexpectedError(error);
  const message = getUserMessage(error);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: LONG_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
