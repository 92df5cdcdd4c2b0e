import { ROLE, VACANCY_STATUS } from '@podmoga/domain';
import {
  Card,
  CategoryIcon,
  Column,
  Row,
  Tag,
  TagRow,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { getPublicUserName, usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasMyResponseActions, MyResponseActions } from './MyResponseActions.js';
import { ResponseStatusTag } from './ResponseStatusTag.js';

/**
 * A response in the worker's list. It opens the vacancy unless that is deleted.
 * @param {{response: import('@podmoga/domain').VacancyResponse}} props
 * @returns {import('react').ReactNode}
 */
export function MyResponseCard({ response }) {
  const { t } = useTranslation('responses');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormat();
  const employer = usePublicUser(response.employerId);
  const { vacancyId, vacancyStatus } = response;
  const byline = [getPublicUserName(t, employer), formatRelativeTime(response.createdAt)];
  const openVacancy = () => navigation.navigate('VacancyDetail', { vacancyId });

  return (
    <Card
      onPress={vacancyStatus === null ? undefined : openVacancy}
      footer={hasMyResponseActions(response) && <MyResponseActions response={response} />}
    >
      <Row gap="md" align="flex-start">
        <CategoryIcon category={response.vacancyCategory} />
        <Column gap="none" flex>
          <Text variant="cardTitle" numberOfLines={3}>
            {employer?.blocked ? t('vacancies:detail.unavailableTitle') : response.vacancyTitle}
          </Text>
          <Text variant="secondary" tone="secondary">
            {byline.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <TagRow>
        <ResponseStatusTag response={response} role={ROLE.WORKER} />
        {vacancyStatus === VACANCY_STATUS.PUBLISHED ? null : (
          <Tag label={t(`vacancyStatus.${vacancyStatus ?? 'deleted'}`)} />
        )}
      </TagRow>
    </Card>
  );
}
