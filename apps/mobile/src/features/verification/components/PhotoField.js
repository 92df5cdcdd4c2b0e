import { VERIFICATION_PHOTO } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { BaseModal } from '@podmoga/mobile/core/components/BaseModal.js';
import {
  Column,
  Icon,
  Text,
  Touchable,
  useAnnouncement,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useFormField } from '@podmoga/mobile/core/forms/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoCapture } from './PhotoCapture.js';

/**
 * The form field of one photo. The file of a replaced photo is deleted at once.
 * @param {{photo: string, disabled: boolean}} props `photo` is a `VERIFICATION_PHOTO` value and the
 *   field's name.
 * @returns {import('react').ReactNode}
 */
export function PhotoField({ photo, disabled }) {
  const { t } = useTranslation('verification');
  const styles = useStyles();
  const { imagePicker } = useAdapters();
  const { value: image, onChange, error, fieldRef } = useFormField(photo);
  const { open, close, sheetProps } = useDisclosure();
  const title = t(`photo.${photo}.title`);
  const actionLabel = t(image ? 'camera.retake' : 'form.addPhoto');
  const errorText = error && t(`photo.${photo}.required`);
  const uri = image?.uri;
  useAnnouncement(errorText);

  function acceptImage(acceptedImage) {
    if (uri) imagePicker.deleteImage(uri);
    onChange(acceptedImage);
    close();
  }

  return (
    <View ref={fieldRef} collapsable={false}>
      <Touchable
        aria-label={`${title}: ${actionLabel}`}
        disabled={disabled}
        onPress={open}
        style={styles.row}
      >
        <View style={[styles.tile, !image && styles.emptyTile, error && styles.invalidTile]}>
          {image ? (
            <Image
              accessibilityLabel=""
              source={{ uri }}
              cachePolicy="none"
              // The system may have cleared the file of a restored draft from its cache.
              onError={() => onChange(null)}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon
              name={photo === VERIFICATION_PHOTO.PASSPORT ? 'id-card' : 'camera'}
              size={28}
              tone={error ? 'error' : 'onTonal'}
            />
          )}
        </View>
        <Column gap="xs" flex>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" tone="secondary">
            {t(`photo.${photo}.hint`)}
          </Text>
          <Text variant="label" tone="primary">
            {actionLabel}
          </Text>
        </Column>
      </Touchable>
      {error ? (
        <Text role="alert" variant="secondary" tone="error" style={styles.error}>
          {errorText}
        </Text>
      ) : null}
      <BaseModal label={title} {...sheetProps}>
        <PhotoCapture photo={photo} onAccept={acceptImage} onClose={close} />
      </BaseModal>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radius.lg },
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.tonal,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
  invalidTile: { borderColor: colors.error, backgroundColor: colors.errorSurface },
  error: { marginTop: spacing.xs },
}));
