import { ListGroup, ListRow, Screen, Text } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useSettings } from '@podmoga/mobile/core/settings/index.js';
import { useVerificationStateLabel } from '@podmoga/mobile/features/verification/hooks/useVerificationStateLabel.js';
import { useTranslation } from 'react-i18next';
import { AccountHeader } from '../components/AccountHeader.js';
import { ContactSettings } from '../components/ContactSettings.js';
import { GeneralSettings } from '../components/GeneralSettings.js';
import { RoleSwitch } from '../components/RoleSwitch.js';
import { SignOutRow } from '../components/SignOutRow.js';
import { useContactSupport } from '../hooks/useContactSupport.js';

/**
 * The Account tab.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactElement}
 */
export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { isModerator } = useSession();
  const { supportEmail, appVersion } = useSettings();
  const contactSupport = useContactSupport();
  const verificationLabel = useVerificationStateLabel();

  return (
    <Screen scroll large title={t('common:tab.Account')}>
      <AccountHeader />
      <RoleSwitch />
      <ListGroup title={t('safety')}>
        {isModerator && (
          <ListRow
            icon="flag-outline"
            title={t('moderationQueue')}
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title={t('verification')}
          subtitle={verificationLabel}
          onPress={() => navigation.navigate('Verification')}
        />
        <ListRow
          icon="ban-outline"
          title={t('blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      <ContactSettings />
      <GeneralSettings />
      <ListGroup title={t('help')}>
        <ListRow
          icon="help-buoy-outline"
          title={t('support.action')}
          subtitle={supportEmail}
          onPress={contactSupport}
        />
        <ListRow
          icon="document-text-outline"
          title={t('auth:legal.terms.title')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('auth:legal.dataConsent.title')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'dataConsent' })}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          destructive
          icon="trash-outline"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t('version', { appVersion })}
      </Text>
    </Screen>
  );
}
