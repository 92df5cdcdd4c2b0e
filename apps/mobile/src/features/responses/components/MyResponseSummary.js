import { ROLE } from '@podmoga/domain';
import { Card, Text } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { MyResponseActions } from './MyResponseActions.js';
import { ResponseStatusTag } from './ResponseStatusTag.js';

/**
 * The worker's own response on the vacancy's screen.
 * @param {{response: import('@podmoga/domain').VacancyResponse}} props
 * @returns {import('react').ReactNode}
 */
export function MyResponseSummary({ response }) {
  const { t } = useTranslation('responses');
  return (
    <Card title={t('mine.yours')}>
      <ResponseStatusTag response={response} role={ROLE.WORKER} />
      <Text>{response.message}</Text>
      <MyResponseActions response={response} />
    </Card>
  );
}
