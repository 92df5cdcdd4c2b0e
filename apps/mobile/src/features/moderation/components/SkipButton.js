import { IconButton } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Opens the next queue item without deciding this one.
 * @param {{onPress: () => unknown, disabled: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function SkipButton(props) {
  const { t } = useTranslation('moderation');
  return <IconButton icon="play-skip-forward-outline" label={t('detail.skip')} {...props} />;
}
