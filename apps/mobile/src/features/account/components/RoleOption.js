import {
  Column,
  Icon,
  IconTile,
  Text,
  Touchable,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

/** The icon of each selectable role. */
export const ROLE_ICONS = { employer: 'home', worker: 'briefcase' };

/**
 * A card that ticks one role.
 * @param {{role: 'employer' | 'worker', checked: boolean, onPress: () => void}} props
 * @returns {import('react').ReactElement}
 */
export function RoleOption({ role, checked, onPress }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.option, checked && styles.checked]}
    >
      {!isLargeFont && <IconTile icon={ROLE_ICONS[role]} size={48} />}
      <Column gap="none" flex>
        <Text variant="cardTitle">{t(`role.${role}.title`)}</Text>
        <Text variant="secondary" tone="secondary">
          {t(`role.${role}.description`)}
        </Text>
      </Column>
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        tone={checked ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { padding: 13, borderWidth: 2, borderColor: colors.primary },
}));
