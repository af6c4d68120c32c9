import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIMES_MS = { success: 2500, info: 4500, error: 6000 };

let isSuppressed = false;

export function showToast(
  type: keyof typeof VISIBILITY_TIMES_MS,
  message: string,
  onPress?: () => void,
): void {
  if (isSuppressed) return;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_TIMES_MS[type],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export function hideToast(): void {
  Toast.hide();
}

/** Hides the current toast and drops new ones. Returns the function that allows them again. */
export function suppressToasts(): () => void {
  isSuppressed = true;
  Toast.hide();
  return () => {
    isSuppressed = false;
  };
}
