import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { ActionSheet, useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

import { usePendingImage } from '../hooks/usePendingImage.js';

/**
 * Offers the camera and the photo library, and system settings when their permission is denied.
 * Keep it mounted: it also delivers an image that was taken while Android killed the app.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {string} props.fieldId Unique among the app's image fields.
 * @param {'front' | 'back'} [props.facing]
 * @param {(image: import('@podmoga/mobile/core/adapters/types.js').LocalImage) => void} props.onPick
 * @returns {import('react').ReactNode}
 */
export function ImageSourceSheet({ fieldId, facing = 'back', onPick, ...sheetProps }) {
  const { t } = useTranslation('images');
  const { imagePicker, system } = useAdapters();
  const confirm = useConfirm();
  const toast = useToast();
  const runPicker = usePendingImage(fieldId, onPick);

  async function offerSettings(title, message) {
    if (await confirm({ title, message, confirmLabel: t('ui:openSettings') })) {
      await system.openSettings();
    }
  }

  async function pickImage(openPicker) {
    const image = await runPicker(openPicker).catch(() => toast.showError(t('pickerFailed')));
    if (image) onPick(image);
  }

  async function openCamera() {
    const { granted } = await imagePicker.requestCameraPermission();
    await (granted
      ? pickImage(() => imagePicker.takePhoto({ facing }))
      : offerSettings(t('cameraDenied.title'), t('cameraDenied.message')));
  }

  async function openLibrary() {
    const { granted } = await imagePicker.requestLibraryPermission();
    await (granted
      ? pickImage(imagePicker.pickImage)
      : offerSettings(t('libraryDenied.title'), t('libraryDenied.message')));
  }

  return (
    <ActionSheet
      actions={[
        { label: t('takePhoto'), icon: 'camera-outline', onPress: openCamera },
        { label: t('chooseFromLibrary'), icon: 'images-outline', onPress: openLibrary },
      ]}
      {...sheetProps}
    />
  );
}
