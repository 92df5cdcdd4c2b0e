import { yupResolver } from '@hookform/resolvers/yup';
import { displayNameFormSchema } from '@podmoga/domain';
import { Button, Sheet, useConfirm } from '@podmoga/mobile/core/components/index.js';
import { Form } from '@podmoga/mobile/core/forms/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../hooks/useAccountMutations.js';
import { NameField } from './NameField.js';

function NameForm({ isVerified, onSaved }) {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const updateUser = useUpdateUser();
  const form = useForm({
    resolver: yupResolver(displayNameFormSchema),
    defaultValues: { displayName: user.displayName },
  });

  const confirmBadgeRemoval = () =>
    confirm({
      title: t('name.badgeWarning.title'),
      message: t('name.badgeWarning.message'),
      confirmLabel: t('name.badgeWarning.confirm'),
      destructive: true,
    });

  const saveName = form.handleSubmit(async ({ displayName }) => {
    const removesBadge = isVerified && displayName !== user.displayName;
    if (removesBadge && !(await confirmBadgeRemoval())) return;
    updateUser.mutate({ displayName }, { onSuccess: onSaved });
  });

  return (
    <Form form={form}>
      <NameField autoFocus onSubmitEditing={saveName} />
      <Button
        label={t('common:action.save')}
        loading={updateUser.isPending}
        disabled={!isOnline}
        onPress={saveName}
      />
    </Form>
  );
}

/**
 * Changes the user's name, after a confirmation when that removes their badge.
 * @param {{visible: boolean, onClose: () => void, isVerified: boolean}} props
 * @returns {import('react').ReactElement}
 */
export function NameSheet({ visible, onClose, isVerified }) {
  const { t } = useTranslation('account');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('name.edit')}>
      <NameForm isVerified={isVerified} onSaved={onClose} />
    </Sheet>
  );
}
