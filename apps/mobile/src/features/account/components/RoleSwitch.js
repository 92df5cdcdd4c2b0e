import { ROLE, SELECTABLE_ROLE } from '@podmoga/domain';
import {
  IconTile,
  ListGroup,
  ListRow,
  SegmentedControl,
  Spinner,
  useConfirm,
} from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddRole } from '../hooks/useAccountMutations.js';
import { ROLE_ICONS } from './RoleOption.js';

const ROLES = Object.values(SELECTABLE_ROLE);

/**
 * Switches between the user's two roles, or offers the one they lack.
 * @returns {import('react').ReactElement}
 */
export function RoleSwitch() {
  const { t } = useTranslation('account');
  const { user, activeRole, setActiveRole } = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const addRole = useAddRole();
  const missingRole = ROLES.find((role) => !user.roles.includes(role));

  async function confirmAndAddRole() {
    const isConfirmed = await confirm({
      title: t(`role.${missingRole}.add`),
      message: t('role.addMessage'),
      confirmLabel: t('role.addConfirm'),
    });
    if (!isConfirmed) return;
    addRole.mutate(missingRole, {
      onSuccess(_result, role) {
        if (role === ROLE.WORKER) navigation.navigate('ProfileEditor');
      },
    });
  }

  if (!missingRole) {
    return (
      <SegmentedControl
        label={t('role.label')}
        options={ROLES.map((role) => ({ value: role, label: t(`role.${role}.title`) }))}
        value={activeRole}
        onChange={setActiveRole}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ROLE_ICONS[missingRole]} />}
        title={t(`role.${missingRole}.add`)}
        subtitle={t(`role.${missingRole}.description`)}
        trailing={addRole.isPending ? <Spinner /> : null}
        disabled={addRole.isPending}
        onPress={confirmAndAddRole}
      />
    </ListGroup>
  );
}
