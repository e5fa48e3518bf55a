import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';

/** Overshoots slightly before it settles. */
const SPRING_UP = {
  0: { translateY: 900 },
  0.7: { translateY: -8 },
  1: { translateY: 0 },
};

const SLIDE = {
  animationIn: SPRING_UP,
  animationInTiming: 380,
  animationOut: 'slideOutDown',
  animationOutTiming: 200,
} as const;

const FADE = {
  animationIn: 'fadeIn',
  animationInTiming: 150,
  animationOut: 'fadeOut',
  animationOutTiming: 100,
} as const;

export interface ModalLifecycleProps {
  isVisible: boolean;
  /** Called on Android Back and on a tap outside the content. */
  onClose: () => void;
  /** Called once the modal is gone. Only then can iOS present another. */
  onClosed?: () => void;
}

interface AppModalProps extends ModalLifecycleProps, PropsWithChildren {
  placement: 'bottom' | 'center';
}

/** The app's only use of react-native-modal. */
export function AppModal({
  isVisible,
  placement,
  onClose,
  onClosed,
  children,
}: AppModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = placement === 'bottom' && !isMotionReduced ? SLIDE : FADE;
  // On iOS, onModalHide fires before the native dismissal has finished.
  const closedEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

  // A keyboard that is already open would cover the modal.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      backdropTransitionOutTiming={animation.animationOutTiming}
      customBackdrop={<View style={styles.backdrop} />}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
      {...animation}
      {...{ [closedEvent]: () => onClosed?.() }}
    >
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={styles[placement]}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.background },
  modal: { margin: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center' },
});
