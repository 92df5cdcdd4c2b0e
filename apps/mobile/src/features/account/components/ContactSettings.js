import { CONTACT_KIND, formatContact } from '@podmoga/domain';
import { ListGroup, ListRow, SwitchRow } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../hooks/useAccountMutations.js';

function ContactRow({ kind, icon }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const value = useSession().user[kind];
  return (
    <ListRow
      icon={icon}
      title={t(`contacts.${kind}`)}
      subtitle={value ? formatContact({ kind, value }) : undefined}
      value={value ? undefined : t('contacts.add')}
      onPress={() => navigation.navigate('LinkContact', { kind })}
    />
  );
}

/**
 * The account's phone number and e-mail address, and whether others may call.
 * @returns {import('react').ReactElement}
 */
export function ContactSettings() {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const updateUser = useUpdateUser();
  return (
    <ListGroup title={t('contacts.title')}>
      <ContactRow kind={CONTACT_KIND.PHONE} icon="call-outline" />
      <ContactRow kind={CONTACT_KIND.EMAIL} icon="mail-outline" />
      <SwitchRow
        icon="eye-outline"
        title={t('showPhone.title')}
        subtitle={user.phone ? t('showPhone.description') : t('showPhone.noPhone')}
        value={user.showPhone && Boolean(user.phone)}
        disabled={!user.phone}
        onValueChange={(showPhone) => updateUser.mutate({ showPhone })}
      />
    </ListGroup>
  );
}
