import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/index.js';
import { BaseModal } from './BaseModal.js';
import { BAR_MAX_FONT_SCALE } from './fontScale.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { ZoomableImage } from './ZoomableImage.js';

/**
 * Shows one image over the whole screen, with pinch and double-tap zoom.
 * @param {{visible: boolean, onClose: () => void, uri?: string | null, title: string}} props
 * @returns {import('react').ReactNode}
 */
export function ImageViewer({ visible, onClose, uri, title }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <BaseModal visible={visible} onClose={onClose} label={title}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        {uri ? <ZoomableImage key={uri} uri={uri} label={title} /> : null}
        <Row justify="space-between" style={[styles.header, { paddingTop: top }]}>
          <Text
            role="heading"
            variant="cardTitle"
            tone="onMedia"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            tone="onMedia"
            label={t('close')}
            onPress={onClose}
            style={styles.close}
          />
        </Row>
      </GestureHandlerRootView>
    </BaseModal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.media },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingLeft: spacing.screen,
    backgroundColor: colors.mediaOverlay,
  },
  close: { margin: spacing.sm },
}));
