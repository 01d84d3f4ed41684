import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => unknown };
}

export function showToast(content: ToastContent): void {
  const needsAttention = content.tone === 'danger' || content.action !== undefined;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
