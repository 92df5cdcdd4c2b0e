import { VERIFICATION_PHOTOS } from '@podmoga/domain';
import {
  Button,
  Column,
  Icon,
  ImageViewer,
  Row,
  Spinner,
  Text,
  Touchable,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function MissingPhoto({ query }) {
  const { t } = useTranslation('verification');
  if (!query.isError && !query.isPaused) return <Spinner aria-label={t('document.loading')} />;
  return (
    <>
      <Text variant="secondary" tone="secondary" align="center">
        {t('document.loadFailed')}
      </Text>
      {query.isError && (
        <Button variant="text" label={t('common:action.retry')} onPress={() => query.refetch()} />
      )}
    </>
  );
}

function DocumentPhoto({ title, query }) {
  const { t } = useTranslation('verification');
  const styles = useStyles();
  const { open, sheetProps } = useDisclosure();
  return (
    <Column gap="xs" flex style={styles.photo}>
      {query.data ? (
        <Touchable aria-label={t('document.zoom', { title })} onPress={open} style={styles.frame}>
          <Image
            accessibilityLabel=""
            source={{ uri: query.data }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.zoomIcon}>
            <Icon name="expand" size={16} tone="onMedia" />
          </View>
        </Touchable>
      ) : (
        <View style={styles.frame}>
          <MissingPhoto query={query} />
        </View>
      )}
      <Text variant="secondary" tone="secondary" align="center">
        {title}
      </Text>
      <ImageViewer uri={query.data} title={title} {...sheetProps} />
    </Column>
  );
}

/**
 * The photos of a submission side by side. Each opens full screen, where it zooms.
 * @param {{kind: string, queries: import('@tanstack/react-query').UseQueryResult[]}} props
 *   `queries` is the result of `useDocumentImages`.
 * @returns {import('react').ReactNode}
 */
export function DocumentPhotos({ kind, queries }) {
  const { t } = useTranslation('verification');
  return (
    <Row gap="md" align="flex-start" justify="center">
      {queries.map((query, index) => {
        const photo = VERIFICATION_PHOTOS[kind][index];
        return <DocumentPhoto key={photo} title={t(`photo.${photo}.title`)} query={query} />;
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  photo: { maxWidth: 260 },
  frame: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  zoomIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.mediaOverlay,
  },
}));
