import { canSetResponseStatus, RESPONSE_STATUS } from '@podmoga/domain';
import { Button, Row, useConfirm } from '@podmoga/mobile/core/components/index.js';
import { useOpenConversation } from '@podmoga/mobile/features/chat/hooks/useOpenConversation.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetResponseStatus } from '../hooks/useResponseMutations.js';

const { SHORTLISTED, INVITED, DECLINED } = RESPONSE_STATUS;

/**
 * The employer's buttons on a response; the transition table decides which are shown.
 * @param {{response: import('@podmoga/domain').VacancyResponse, workerName: string,
 *   onView: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function ApplicantActions({ response, workerName, onView }) {
  const { t } = useTranslation('responses');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openConversation = useOpenConversation();
  const { setStatus, pendingStatus } = useSetResponseStatus(response.id);
  const { workerId, vacancyId } = response;

  async function declineResponse() {
    const isConfirmed = await confirm({
      title: t('list.declineTitle'),
      message: t('list.declineMessage', { name: workerName }),
      confirmLabel: t('list.decline'),
      destructive: true,
    });
    if (isConfirmed) setStatus(DECLINED);
  }

  function writeToWorker() {
    onView();
    return openConversation({ workerId, vacancyId });
  }

  function inviteWorker() {
    onView();
    navigation.navigate('InterviewInvitation', { workerId, vacancyId });
  }

  function renderStatusButton(status, props) {
    if (!canSetResponseStatus(response, status)) return null;
    return <Button flex size="small" loading={pendingStatus === status} {...props} />;
  }

  return (
    <>
      {response.hired ? null : (
        <Row align="stretch">
          {renderStatusButton(DECLINED, {
            variant: 'outline',
            label: t('list.decline'),
            onPress: declineResponse,
          })}
          {renderStatusButton(SHORTLISTED, {
            variant: 'outline',
            label: response.status === DECLINED ? t('list.reconsider') : t('list.shortlist'),
            onPress: () => setStatus(SHORTLISTED),
          })}
        </Row>
      )}
      {response.status === DECLINED ? null : (
        <Row align="stretch">
          <Button
            flex
            size="small"
            variant="tonal"
            label={t('list.write')}
            onPress={writeToWorker}
          />
          {renderStatusButton(INVITED, { label: t('list.invite'), onPress: inviteWorker })}
        </Row>
      )}
    </>
  );
}
