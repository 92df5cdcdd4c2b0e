import { getProfileCompleteness } from '@podmoga/domain';
import {
  Column,
  Icon,
  ProgressBar,
  Text,
  Touchable,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

/**
 * How complete a profile is, and a button for the most useful next step.
 * @param {{profile: object, onPressStep: (field: string) => void}} props `profile` is the input of
 *   `getProfileCompleteness`.
 * @returns {import('react').ReactNode}
 */
export function CompletenessMeter({ profile, onPressStep }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { percent, nextField } = getProfileCompleteness(profile);
  const label = nextField ? t('completeness.percent', { percent }) : t('completeness.full');
  return (
    <Column gap="sm">
      <Text variant="secondary" tone="secondary">
        {label}
      </Text>
      <ProgressBar value={percent / 100} label={label} tone={nextField ? 'accent' : 'success'} />
      {nextField && (
        <Touchable onPress={() => onPressStep(nextField)} style={styles.step}>
          <Text variant="label" tone="primary">
            {t(`completeness.next.${nextField}`)}
          </Text>
          <Icon inline name="arrow-forward" size={16} tone="primary" />
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  step: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
