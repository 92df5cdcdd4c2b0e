import { Button, Card, IconTile, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Invites an employer who has no vacancies to post one.
 * @param {{category: string | null}} props `category` is preselected in the editor.
 * @returns {import('react').ReactNode}
 */
export function FirstVacancyPrompt({ category }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="megaphone" />
        <Text variant="cardTitle">{t('prompt.title')}</Text>
      </Row>
      <Text variant="secondary" tone="secondary">
        {t('prompt.message')}
      </Text>
      <Button
        variant="tonal"
        size="small"
        label={t('search:nextStep.postVacancy.action')}
        onPress={() => navigation.navigate('VacancyEditor', { category })}
      />
    </Card>
  );
}
