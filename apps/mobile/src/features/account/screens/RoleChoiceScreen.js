import { yupResolver } from '@hookform/resolvers/yup';
import { getCity, roleChoiceFormSchema, SELECTABLE_ROLE } from '@podmoga/domain';
import {
  Button,
  Card,
  Column,
  Screen,
  Text,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import {
  Form,
  FormField,
  SelectField,
  useFormDraft,
  useFormField,
} from '@podmoga/mobile/core/forms/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityPickerSheet } from '../components/CityPickerSheet.js';
import { NameField } from '../components/NameField.js';
import { RoleOption } from '../components/RoleOption.js';
import { useChooseRoles } from '../hooks/useAccountMutations.js';

function toggleRole(roles, role) {
  return roles.includes(role) ? roles.filter((otherRole) => otherRole !== role) : [...roles, role];
}

function RolesField() {
  return (
    <FormField name="roles">
      {({ value: roles, onChange }) => (
        <Column>
          {Object.values(SELECTABLE_ROLE).map((role) => (
            <RoleOption
              key={role}
              role={role}
              checked={roles.includes(role)}
              onPress={() => onChange(toggleRole(roles, role))}
            />
          ))}
        </Column>
      )}
    </FormField>
  );
}

function CityField() {
  const { t } = useTranslation('account');
  const { formatCityName } = useFormat();
  const { value: cityId, onChange, error, fieldRef } = useFormField('cityId');
  const { open, sheetProps } = useDisclosure();
  const city = getCity(cityId);
  return (
    <>
      <SelectField
        ref={fieldRef}
        label={t('city.label')}
        placeholder={t('city.placeholder')}
        icon="location-outline"
        value={city && formatCityName(city)}
        error={error}
        onPress={open}
      />
      <CityPickerSheet selectedCityId={cityId} onSelect={onChange} {...sheetProps} />
    </>
  );
}

/**
 * Asks a new user for their roles, name and city.
 * @returns {import('react').ReactElement}
 */
export function RoleChoiceScreen() {
  const { t } = useTranslation('account');
  const { user, signOut } = useSession();
  const chooseRoles = useChooseRoles();
  const form = useForm({
    resolver: yupResolver(roleChoiceFormSchema),
    defaultValues: { roles: [], displayName: user.displayName, cityId: user.cityId },
  });
  useFormDraft('roleChoice', form);

  const continueButton = (
    <Button
      label={t('common:action.continue')}
      loading={chooseRoles.isPending || chooseRoles.isSuccess}
      disabled={!useIsOnline()}
      onPress={form.handleSubmit((values) => chooseRoles.mutate(values))}
    />
  );

  return (
    <Form form={form}>
      <Screen
        scroll
        large
        title={t('roleChoice.title')}
        actions={<Button variant="text" label={t('signOut.action')} onPress={signOut} />}
        footer={continueButton}
      >
        <Text tone="secondary">{t('roleChoice.description')}</Text>
        <RolesField />
        <Card>
          <NameField />
          <CityField />
        </Card>
      </Screen>
    </Form>
  );
}
