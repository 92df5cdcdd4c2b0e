import { VERIFICATION_PHOTO } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import {
  Button,
  EmptyState,
  PermissionState,
  Row,
  Screen,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCameraPermission } from '../hooks/useCameraPermission.js';
import { useVerificationDraft } from '../hooks/useVerificationDraft.js';
import { FramingGuide } from './FramingGuide.js';

const ASPECT_RATIO = 3 / 4;
// The viewfinder takes the height that these leave; the instruction grows with the system font.
const BARS_HEIGHT = 160;
const INSTRUCTION_HEIGHT = 160;
const MIN_VIEWFINDER_WIDTH = 220;
const CAMERA_STATUS = { STARTING: 'starting', READY: 'ready', FAILED: 'failed' };

function useViewfinderWidth() {
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - BARS_HEIGHT - INSTRUCTION_HEIGHT * fontScale;
  return Math.max(MIN_VIEWFINDER_WIDTH, freeHeight * ASPECT_RATIO);
}

/** Holds a picture, and deletes its file unless the caller receives it through `acceptImage`. */
function useCapturedImage(onAccept) {
  const { imagePicker } = useAdapters();
  const { recordPicture } = useVerificationDraft();
  const [image, setImage] = useState(null);
  const acceptedImageRef = useRef(null);

  useEffect(
    () => () => {
      if (image && image !== acceptedImageRef.current) imagePicker.deleteImage(image.uri);
    },
    [image, imagePicker],
  );

  function showImage(picture) {
    recordPicture(picture.uri);
    setImage(picture);
  }

  function acceptImage() {
    acceptedImageRef.current = image;
    onAccept(image);
  }
  return { image, showImage, acceptImage, clearImage: () => setImage(null) };
}

/**
 * The camera with a framing guide, then the picture with a choice to retake or keep it.
 * @param {{photo: string, onAccept: (image: object) => void, onClose: () => void}} props `photo` is
 *   a `VERIFICATION_PHOTO` value. The caller deletes the file of an accepted image.
 * @returns {import('react').ReactNode}
 */
export function PhotoCapture({ photo, onAccept, onClose }) {
  const { t } = useTranslation('verification');
  const styles = useStyles();
  const { camera, imagePicker } = useAdapters();
  const maxWidth = useViewfinderWidth();
  const isGranted = useCameraPermission();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState(CAMERA_STATUS.STARTING);
  const { image, showImage, acceptImage, clearImage } = useCapturedImage(onAccept);
  const screenProps = { title: t(`photo.${photo}.title`), onBack: onClose, offlineBanner: false };

  async function takePicture() {
    try {
      const picture = await cameraRef.current.takePicture();
      // The camera was closed during the capture, so nothing else will delete this file.
      if (!cameraRef.current) await imagePicker.deleteImage(picture.uri);
      else showImage(picture);
    } catch {
      setCameraStatus(CAMERA_STATUS.FAILED);
    }
  }

  if (isGranted === false) {
    return (
      <Screen scroll {...screenProps}>
        <PermissionState
          icon="camera-outline"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
        />
      </Screen>
    );
  }
  if (cameraStatus === CAMERA_STATUS.FAILED) {
    const restartCamera = () => setCameraStatus(CAMERA_STATUS.STARTING);
    return (
      <Screen scroll {...screenProps}>
        <EmptyState
          icon="camera-outline"
          tone="error"
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          action={{ label: t('common:action.retry'), icon: 'refresh', onPress: restartCamera }}
        />
      </Screen>
    );
  }

  const footer = image ? (
    <Row>
      <Button flex variant="tonal" label={t('camera.retake')} onPress={clearImage} />
      <Button flex label={t('camera.accept')} onPress={acceptImage} />
    </Row>
  ) : (
    <Button
      icon="camera"
      label={t('camera.takePicture')}
      disabled={cameraStatus !== CAMERA_STATUS.READY}
      onPress={takePicture}
    />
  );

  return (
    <Screen scroll footer={footer} {...screenProps}>
      <View style={[styles.viewfinder, { maxWidth }]}>
        {isGranted && (
          <camera.CameraView
            ref={cameraRef}
            facing={photo === VERIFICATION_PHOTO.PASSPORT ? 'back' : 'front'}
            onReady={() => setCameraStatus(CAMERA_STATUS.READY)}
            onError={() => setCameraStatus(CAMERA_STATUS.FAILED)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {image ? (
          <Image
            accessible
            accessibilityLabel={t('camera.picture')}
            source={{ uri: image.uri }}
            contentFit="contain"
            cachePolicy="none"
            style={styles.picture}
          />
        ) : (
          <FramingGuide photo={photo} />
        )}
      </View>
      <Text align="center" aria-live="polite">
        {t(image ? `photo.${photo}.check` : `photo.${photo}.guide`)}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  viewfinder: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.media,
  },
  picture: { flex: 1, backgroundColor: colors.media },
}));
