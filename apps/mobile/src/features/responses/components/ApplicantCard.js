import {
  calculateDistanceKm,
  getListingPoint,
  getMessagePreview,
  RESPONSE_STATUS,
  ROLE,
} from '@podmoga/domain';
import {
  Avatar,
  Button,
  Card,
  Column,
  Row,
  Tag,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { getPublicUserName, usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { WorkerSummary } from '@podmoga/mobile/features/profile/components/WorkerSummary.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetResponseStatus } from '../hooks/useResponseMutations.js';
import { ApplicantActions } from './ApplicantActions.js';
import { ResponseStatusTag } from './ResponseStatusTag.js';

/** A longer cover message starts as a preview, so that one applicant does not fill the list. */
const UNCOLLAPSED_MAX_LENGTH = 300;

function getCommuteDistanceKm(vacancy, profile) {
  const [from, to] = [getListingPoint(vacancy), profile && getListingPoint(profile)];
  return from && to ? calculateDistanceKm(from, to) : null;
}

function NameOnlySummary({ name, isProfileUnavailable }) {
  const { t } = useTranslation('responses');
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={name} size={72} />
      <Column gap="xs" flex>
        <Text variant="cardTitle">{name}</Text>
        {isProfileUnavailable ? (
          <Text variant="secondary" tone="secondary">
            {t('list.profileUnavailable')}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/**
 * A response in the employer's list. Opening the profile marks the response viewed.
 * @param {{response: import('@podmoga/domain').VacancyResponse,
 *   vacancy: import('@podmoga/domain').Vacancy, profile: object | null | undefined}} props
 * @returns {import('react').ReactNode}
 */
export function ApplicantCard({ response, vacancy, profile }) {
  const { t } = useTranslation('responses');
  const navigation = useNavigation();
  const { formatDistance, formatRelativeTime } = useFormat();
  const worker = usePublicUser(response.workerId);
  const workerName = getPublicUserName(t, worker);
  const { setStatus } = useSetResponseStatus(response.id, { isSilent: true });
  const [isCollapsed, setIsCollapsed] = useState(response.message.length > UNCOLLAPSED_MAX_LENGTH);
  const distanceKm = getCommuteDistanceKm(vacancy, profile);

  function markViewed() {
    if (response.status === RESPONSE_STATUS.SENT) setStatus(RESPONSE_STATUS.VIEWED);
  }

  function openProfile() {
    markViewed();
    navigation.navigate('WorkerProfile', { workerId: response.workerId, vacancyId: vacancy.id });
  }

  if (worker?.blocked) {
    return (
      <Card>
        <NameOnlySummary name={workerName} isProfileUnavailable />
      </Card>
    );
  }

  const footer = (
    <>
      {isCollapsed && (
        <Button
          size="small"
          variant="text"
          label={t('list.readMore')}
          onPress={() => setIsCollapsed(false)}
        />
      )}
      <ApplicantActions response={response} workerName={workerName} onView={markViewed} />
    </>
  );

  return (
    <Card onPress={openProfile} footer={footer}>
      {profile ? (
        <WorkerSummary worker={profile} />
      ) : (
        <NameOnlySummary name={workerName} isProfileUnavailable={profile === null} />
      )}
      <Row wrap>
        <ResponseStatusTag response={response} role={ROLE.EMPLOYER} />
        {distanceKm === null ? null : <Tag icon="location" label={formatDistance(distanceKm)} />}
        <Text variant="secondary" tone="secondary">
          {formatRelativeTime(response.createdAt)}
        </Text>
      </Row>
      <Text>{isCollapsed ? getMessagePreview(response.message) : response.message}</Text>
    </Card>
  );
}
