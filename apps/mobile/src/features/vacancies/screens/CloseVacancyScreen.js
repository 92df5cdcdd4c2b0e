import { PENDING_RESPONSE_STATUSES, VACANCY_STATUS } from '@podmoga/domain';
import {
  Avatar,
  Button,
  Card,
  Column,
  PagedList,
  RadioRow,
  Screen,
  Text,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { getPublicUserName, usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { useVacancyResponses } from '@podmoga/mobile/features/responses/hooks/useResponseQueries.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetVacancyStatus } from '../hooks/useVacancyMutations.js';

function ApplicantOption({ response, selected, onPress }) {
  const { t } = useTranslation('responses');
  const getImageUrl = useImageUrl();
  const worker = usePublicUser(response.workerId);
  const name = getPublicUserName(t, worker);
  return (
    <Card padded={false}>
      <RadioRow
        title={name}
        subtitle={t(`status.employer.${response.hired ? 'hired' : response.status}`)}
        leading={<Avatar name={name} uri={getImageUrl(worker?.photoUrl, { thumbnail: true })} />}
        selected={selected}
        onPress={onPress}
      />
    </Card>
  );
}

/**
 * Closes a vacancy that has responses, and asks which applicant was hired.
 * @param {{route: {params: {vacancyId: string}}, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function CloseVacancyScreen({ route, navigation }) {
  const { t } = useTranslation('vacancies');
  const { vacancyId } = route.params;
  const toast = useToast();
  const isOnline = useIsOnline();
  const query = useVacancyResponses(vacancyId, PENDING_RESPONSE_STATUSES);
  const { isBlocked } = useBlockedUsers();
  const statusChange = useSetVacancyStatus();
  const [hiredWorkerId, setHiredWorkerId] = useState(null);

  function closeVacancy() {
    statusChange.mutate(
      { vacancyId, status: VACANCY_STATUS.CLOSED, hiredWorkerId },
      {
        onSuccess() {
          toast.show(t('done.close'));
          navigation.goBack();
        },
        onError: (error) => toast.showError(error),
      },
    );
  }

  const header = (
    <>
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t('closing.question')}
        </Text>
        <Text tone="secondary">{t('closing.explanation')}</Text>
      </Column>
      <Card padded={false}>
        <RadioRow
          title={t('closing.nobody')}
          selected={hiredWorkerId === null}
          onPress={() => setHiredWorkerId(null)}
        />
      </Card>
    </>
  );

  return (
    <Screen
      title={t('closing.screenTitle')}
      footer={
        <Button
          label={t('action.close')}
          disabled={!isOnline}
          loading={statusChange.isPending}
          onPress={closeVacancy}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data?.filter(({ workerId }) => !isBlocked(workerId))}
        header={header}
        renderItem={({ item }) => (
          <ApplicantOption
            response={item}
            selected={item.workerId === hiredWorkerId}
            onPress={() => setHiredWorkerId(item.workerId)}
          />
        )}
      />
    </Screen>
  );
}
