import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/**
 * The message behind `useToast`. It sits at the top, where it covers neither the screen's main
 * action nor lies under the keyboard.
 * @param {{message: string, isError?: boolean, action?: {label: string, onPress: () => void},
 *   onDismiss: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function Toast({ message, isError, action, onDismiss }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      role="alert"
      action={action}
      duration={isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS}
      onDismiss={onDismiss}
      pointerEvents={action ? 'box-none' : 'none'}
      wrapperStyle={[styles.wrapper, { top }]}
      style={styles.toast}
    >
      <Row>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone="onInverseSurface" />
        <Text variant="secondary" tone="onInverseSurface">
          {message}
        </Text>
      </Row>
    </Snackbar>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  wrapper: { bottom: 'auto', paddingBottom: 0 },
  toast: { marginHorizontal: spacing.screen, borderRadius: radius.md },
}));
