import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

/** react-native-modal without its animations and its native dismissal. */
export function ModalMock({
  isVisible,
  onModalHide,
  onDismiss,
  onBackButtonPress,
  children,
}) {
  const wasVisibleRef = useRef(isVisible);
  const notifyHidden = useEffectEvent(() => {
    onModalHide?.();
    onDismiss?.();
  });

  useEffect(() => {
    if (wasVisibleRef.current && !isVisible) {
      notifyHidden();
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible]);

  return (
    isVisible && (
      <View aria-modal testID="modal" onRequestClose={onBackButtonPress}>
        {children}
      </View>
    )
  );
}
