import { LANGUAGE } from '@podmoga/domain';
import {
  ListGroup,
  ListRow,
  OptionSheet,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../hooks/useAccountMutations.js';
import { CityPickerSheet } from './CityPickerSheet.js';

/**
 * The user's city, language and notifications.
 * @returns {import('react').ReactElement}
 */
export function GeneralSettings() {
  const { t } = useTranslation('account');
  const { user, city } = useSession();
  const { formatCityName } = useFormat();
  const navigation = useNavigation();
  const updateUser = useUpdateUser();
  const cityPicker = useDisclosure();
  const languagePicker = useDisclosure();
  const languageOptions = Object.values(LANGUAGE).map((language) => ({
    value: language,
    label: t(`language.${language}`),
  }));

  return (
    <>
      <ListGroup title={t('settings')}>
        <ListRow
          icon="location-outline"
          title={t('city.label')}
          value={formatCityName(city)}
          onPress={cityPicker.open}
        />
        <ListRow
          icon="globe-outline"
          title={t('language.label')}
          value={t(`language.${user.language}`)}
          onPress={languagePicker.open}
        />
        <ListRow
          icon="notifications-outline"
          title={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>
      <CityPickerSheet
        selectedCityId={city.id}
        onSelect={(cityId) => updateUser.mutate({ cityId })}
        {...cityPicker.sheetProps}
      />
      <OptionSheet
        title={t('language.label')}
        options={languageOptions}
        value={user.language}
        onChange={(language) => updateUser.mutate({ language })}
        {...languagePicker.sheetProps}
      />
    </>
  );
}
