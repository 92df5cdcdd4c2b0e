import { useTranslation } from 'react-i18next';

import { useFormat } from '../format/index.js';
import { createStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Touchable } from './Touchable.js';

const RATINGS = [1, 2, 3, 4, 5];

function getStarIcon(rating, value) {
  if (value >= rating - 0.25) {
    return 'star';
  }
  return value >= rating - 0.75 ? 'star-half' : 'star-outline';
}

/**
 * A rating as five stars, rounded to half a star.
 * @param {{value: number, size?: number}} props
 * @returns {import('react').ReactNode}
 */
export function Stars({ value, size = 16 }) {
  const { t } = useTranslation('ui');
  const { formatNumber } = useFormat();
  return (
    <Row gap="none" accessible role="img" aria-label={t('rating', { value: formatNumber(value) })}>
      {RATINGS.map((rating) => (
        <Icon inline key={rating} name={getStarIcon(rating, value)} size={size} tone="star" />
      ))}
    </Row>
  );
}

/**
 * Lets the user choose a rating from 1 to 5.
 * @param {{value: number | null, onChange: (value: number) => void, label?: string}} props
 * @returns {import('react').ReactNode}
 */
export function StarInput({ value, onChange, label }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" justify="center">
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={t('rating', { value: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={styles.star}
        >
          <Icon
            name={rating <= value ? 'star' : 'star-outline'}
            size={36}
            tone={rating <= value ? 'star' : 'outline'}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  star: { padding: spacing.sm, borderRadius: radius.round },
}));
