import { VERIFICATION_PHOTO } from '@podmoga/domain';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { View } from 'react-native';

const SHAPES_BY_PHOTO = {
  [VERIFICATION_PHOTO.PASSPORT]: ['passport'],
  [VERIFICATION_PHOTO.SELFIE]: ['face'],
  [VERIFICATION_PHOTO.SELFIE_WITH_ID]: ['upperFace', 'heldDocument'],
};

/**
 * Outlines where the face and the document belong, over a parent with a 3:4 aspect ratio.
 * @param {{photo: string}} props `photo` is a `VERIFICATION_PHOTO` value.
 * @returns {import('react').ReactNode}
 */
export function FramingGuide({ photo }) {
  const styles = useStyles();
  return SHAPES_BY_PHOTO[photo].map((shape) => (
    <View key={shape} aria-hidden style={[styles.outline, styles[shape]]} />
  ));
}

const useStyles = createStyles(({ colors, radius }) => ({
  outline: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: radius.lg,
    // A dark edge keeps the outline visible against a white wall or page.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
  passport: { top: '8%', bottom: '8%', left: '10%', right: '10%' },
  face: { top: '16%', bottom: '22%', left: '19%', right: '19%', borderRadius: '50%' },
  upperFace: { top: '9%', bottom: '42%', left: '25%', right: '25%', borderRadius: '50%' },
  heldDocument: { top: '63%', bottom: '6%', left: '19%', right: '19%' },
}));
