import { ROLE } from '@podmoga/domain';
import {
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const ITEMS_BY_ROLE = {
  [ROLE.EMPLOYER]: ['askForDocuments', 'agreeOnTerms', 'payAfterWork'],
  [ROLE.WORKER]: ['tellSomeone', 'keepPassport', 'agreeOnTerms', 'payNothing'],
};

/**
 * Safety advice for a first meeting. With a large font it starts collapsed, because it would push
 * the interview's time and place off the screen.
 * @param {{role: string}} props The reader's `ROLE` in the meeting.
 * @returns {import('react').ReactNode}
 */
export function MeetingChecklist({ role }) {
  const { t } = useTranslation('safety');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(!useIsLargeFont());
  return (
    <Column gap="none" style={styles.checklist}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="label">{t('checklist.title')}</Text>
        <Icon inline name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.items}>
          {ITEMS_BY_ROLE[role].map((item) => (
            <Row key={item} align="flex-start">
              <Icon inline name="checkmark-circle-outline" size={18} tone="success" />
              <Text variant="secondary">{t(`checklist.${item}`)}</Text>
            </Row>
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  checklist: { borderRadius: radius.sm, backgroundColor: colors.input },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  items: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
