import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '../theme/index.js';
import { MaxFontScaleContext } from './fontScale.js';
import { ScrollToViewContext } from './ScrollContainer.js';

const ENTER_DURATION_MS = 220;
const EXIT_DURATION_MS = 160;

// React Native unmounts a modal's children only after the native dismissal has finished, whereas
// `onModalHide` fires before it. iOS refuses to present anything during a dismissal.
function UnmountListener({ onUnmount }) {
  const notifyUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => notifyUnmount(), []);
  return null;
}

/** Unlike `useIsFocused`, also works outside a navigator, where it is always true. */
function useIsScreenFocused() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((type) =>
        navigation?.addListener(type, listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * A full-window modal that the backdrop and Android's back button close. `onHidden` runs once
 * another modal or a system picker can be presented. Other props go to react-native-modal.
 * @param {{visible: boolean, onClose: () => void, onHidden?: () => void, label?: string,
 *   style?: object, children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function BaseModal({ visible, onClose, onHidden, label, style, children, ...props }) {
  const { colors } = useTheme();
  const { width, height } = useSafeAreaFrame();
  // A native modal would stay above the screen that a tapped notification opens.
  const isScreenFocused = useIsScreenFocused();
  return (
    <Modal
      isVisible={visible && isScreenFocused}
      aria-label={label}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      style={[styles.modal, style]}
      {...props}
    >
      {/* The scroll view or header that renders the modal does not contain its views. */}
      <ScrollToViewContext value={null}>
        <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
      </ScrollToViewContext>
      <UnmountListener onUnmount={onHidden} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
