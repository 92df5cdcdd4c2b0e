import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon.js';
import { Tag } from './Tag.js';

/**
 * The mark of a verified person: a shield beside a name, or with `labelled` a tag.
 * @param {{labelled?: boolean, label?: string, size?: number}} props
 * @returns {import('react').ReactNode}
 */
export function VerifiedBadge({ labelled = false, label, size = 17 }) {
  const { t } = useTranslation('ui');
  const text = label ?? t('verified');
  if (labelled) {
    return <Tag tone="success" icon="shield-checkmark" label={text} />;
  }
  return (
    <View accessible role="img" aria-label={text}>
      <Icon inline name="shield-checkmark" size={size} tone="success" />
    </View>
  );
}
