import { ROLE } from '@podmoga/domain';
import { Column, Icon, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

const ITEMS_BY_ROLE = {
  [ROLE.EMPLOYER]: ['askForDocuments', 'agreeOnTerms', 'payAfterWork'],
  [ROLE.WORKER]: ['tellSomeone', 'keepPassport', 'agreeOnTerms', 'payNothing'],
};

/**
 * Safety advice for a first meeting.
 * @param {{role: string}} props The reader's `ROLE` in the meeting.
 * @returns {import('react').ReactNode}
 */
export function MeetingChecklist({ role }) {
  const { t } = useTranslation('safety');
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.checklist}>
      <Text variant="label">{t('checklist.title')}</Text>
      {ITEMS_BY_ROLE[role].map((item) => (
        <Row key={item} align="flex-start">
          <Icon inline name="checkmark-circle-outline" size={18} tone="success" />
          <Text variant="secondary">{t(`checklist.${item}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  checklist: { padding: spacing.md, borderRadius: radius.sm, backgroundColor: colors.input },
}));
