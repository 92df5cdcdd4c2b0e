import { INVITATION_STATUS, canTransitionInvitation } from '@podmoga/domain';
import { Button, Row, useConfirm } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetInvitationStatus } from '../hooks/useSetInvitationStatus.js';

const { ACCEPTED, CANCELLED, DECLINED } = INVITATION_STATUS;

/**
 * The status changes that the transition table allows `role`. The final ones ask first.
 * @param {{invitation: import('@podmoga/domain').Message, conversationId: string, role: string,
 *   isReadOnly: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function InvitationActions({ invitation, conversationId, role, isReadOnly }) {
  const { t } = useTranslation('interviews');
  const confirm = useConfirm();
  const { setStatus, savingStatus } = useSetInvitationStatus({
    conversationId,
    messageId: invitation.id,
  });
  const statuses = (isReadOnly ? [DECLINED, CANCELLED] : [DECLINED, CANCELLED, ACCEPTED]).filter(
    (status) => canTransitionInvitation({ from: invitation.inviteStatus, to: status, role }),
  );

  /** Declining after accepting has its own wording. */
  function getTextKey(status) {
    return status === DECLINED && invitation.inviteStatus === ACCEPTED ? 'withdrawn' : status;
  }

  function confirmStatus(status) {
    return confirm({
      title: t(`confirm.${getTextKey(status)}`),
      message: t('confirm.message'),
      confirmLabel: t(`action.${getTextKey(status)}`),
      cancelLabel: t('confirm.keep'),
      destructive: true,
    });
  }

  async function changeStatus(status) {
    if (status === ACCEPTED || (await confirmStatus(status))) setStatus(status);
  }

  function getVariant(status) {
    if (status === ACCEPTED) return 'primary';
    return statuses.includes(ACCEPTED) ? 'tonal' : 'dangerText';
  }

  return (
    <Row wrap>
      {statuses.map((status) => (
        <Button
          key={status}
          size="small"
          variant={getVariant(status)}
          label={t(`action.${getTextKey(status)}`)}
          loading={savingStatus === status}
          disabled={savingStatus !== null && savingStatus !== status}
          onPress={() => changeStatus(status)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
