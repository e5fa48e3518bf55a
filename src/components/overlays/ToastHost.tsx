import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { sizes, spacing } from '../../constants/theme';
import { ToastView } from './ToastView';

const renderToast: ToastConfig[string] = ({
  type,
  text1,
  props,
  hide,
  isVisible,
}) =>
  isVisible && (
    <ToastView
      message={text1}
      isError={type === 'error'}
      action={props.action}
      onHide={hide}
    />
  );

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Shows toasts just below the header bar, clear of the keyboard. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const topOffset = insets.top + sizes.touchTarget + spacing.lg;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}
