import { FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useTranslation } from 'react-i18next';

/**
 * The `displayName` field of a form. Other props go to the text field.
 * @param {import('react-native').TextInputProps} props
 * @returns {import('react').ReactElement}
 */
export function NameField(props) {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      name="displayName"
      label={t('name.label')}
      hint={t('name.hint')}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}
