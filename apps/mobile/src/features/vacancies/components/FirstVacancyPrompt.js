import { Button, Card, IconTile, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasVacancies } from '../hooks/useVacancyQueries.js';

/**
 * Invites an employer who has no vacancies to post one. Renders nothing for any other employer.
 * @param {{category: string | null}} props `category` is preselected in the editor.
 * @returns {import('react').ReactNode}
 */
export function FirstVacancyPrompt({ category }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  if (useHasVacancies() !== false) return null;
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
