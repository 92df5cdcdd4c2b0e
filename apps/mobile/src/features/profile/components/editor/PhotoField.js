import { IMAGE_KIND } from '@podmoga/domain';
import {
  Avatar,
  Button,
  Column,
  Icon,
  Spinner,
  Text,
  Touchable,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage, isRetryableError } from '@podmoga/mobile/core/errors/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormField } from '@podmoga/mobile/core/forms/index.js';
import { createStyles, useTheme } from '@podmoga/mobile/core/theme/index.js';
import { ImageSourceSheet } from '@podmoga/mobile/features/images/components/ImageSourceSheet.js';
import { useImageUpload } from '@podmoga/mobile/features/images/hooks/useImageUpload.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PHOTO_SIZE = 84;

function PhotoTile({ uri, isUploading, isInvalid }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, !uri && styles.emptyTile, !uri && isInvalid && styles.invalidTile]}>
      {uri ? (
        <Avatar uri={uri} size={PHOTO_SIZE} />
      ) : (
        <Icon name="camera" size={30} tone={isInvalid ? 'error' : 'onTonal'} />
      )}
      {isUploading && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <Spinner aria-hidden color={colors.onMedia} />
        </View>
      )}
    </View>
  );
}

/**
 * The profile photo. A chosen image is uploaded at once, without waiting for the form's Save.
 * @param {{photoUrl: string | null}} props
 * @returns {import('react').ReactNode}
 */
export function PhotoField({ photoUrl }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const getImageUrl = useImageUrl();
  const { open, sheetProps } = useDisclosure();
  const { error: validationError, fieldRef } = useFormField('photoUrl');
  const upload = useImageUpload(IMAGE_KIND.PROFILE_PHOTO);

  const uploadError = upload.isError && getErrorMessage(t, upload.error);
  const error = !upload.isPending && (uploadError || (!photoUrl && validationError));
  const hint = photoUrl ? t('photo.replaceHint') : t('photo.hint');
  const uri = upload.isPending
    ? upload.variables.image.uri
    : getImageUrl(photoUrl, { thumbnail: true });

  return (
    <Column ref={fieldRef} collapsable={false} gap="sm">
      <Touchable
        aria-label={photoUrl ? t('photo.replace') : t('photo.add')}
        accessibilityHint={error || undefined}
        aria-busy={upload.isPending}
        disabled={upload.isPending}
        onPress={open}
        style={styles.button}
      >
        <PhotoTile uri={uri} isUploading={upload.isPending} isInvalid={Boolean(error)} />
        <Column gap="xs" flex>
          <Text variant="cardTitle">{t('photo.title')}</Text>
          <Text aria-live="polite" variant="secondary" tone={error ? 'error' : 'secondary'}>
            {upload.isPending ? t('photo.uploading') : error || hint}
          </Text>
        </Column>
      </Touchable>
      {isRetryableError(upload.error) && (
        <Button
          variant="tonal"
          size="small"
          icon="refresh"
          label={t('photo.retry')}
          onPress={() => upload.mutate(upload.variables)}
        />
      )}
      <ImageSourceSheet
        title={t('photo.title')}
        fieldId="profilePhoto"
        facing="front"
        onPick={(image) => upload.mutate({ image })}
        {...sheetProps}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 14, borderRadius: radius.lg },
  tile: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
  },
  emptyTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tonal,
  },
  invalidTile: { borderColor: colors.error, backgroundColor: colors.errorSurface },
  progress: { justifyContent: 'center', backgroundColor: colors.mediaOverlay },
}));
