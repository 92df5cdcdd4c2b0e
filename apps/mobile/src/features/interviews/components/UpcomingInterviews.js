import { Section } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpcomingInterviews } from '../hooks/useUpcomingInterviews.js';
import { InterviewCard } from './InterviewCard.js';

const SHOWN_COUNT = 2;

/**
 * The next interviews, for the My items tab. Renders nothing when there are none.
 * @returns {import('react').ReactNode}
 */
export function UpcomingInterviews() {
  const { t } = useTranslation('interviews');
  const navigation = useNavigation();
  const { interviews } = useUpcomingInterviews();
  if (interviews.length === 0) return null;
  return (
    <Section
      title={t('list.title')}
      action={{ label: t('list.showAll'), onPress: () => navigation.navigate('Interviews') }}
    >
      {interviews.slice(0, SHOWN_COUNT).map((interview) => (
        <InterviewCard key={interview.id} interview={interview} />
      ))}
    </Section>
  );
}
