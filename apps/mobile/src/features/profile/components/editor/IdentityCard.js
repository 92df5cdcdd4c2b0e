import { Card } from '@podmoga/mobile/core/components/index.js';
import { FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useTranslation } from 'react-i18next';

import { PhotoField } from './PhotoField.js';

/**
 * The photo, the name and the birth year.
 * @param {{photoUrl: string | null}} props
 * @returns {import('react').ReactNode}
 */
export function IdentityCard({ photoUrl }) {
  const { t } = useTranslation('profile');
  return (
    <Card>
      <PhotoField photoUrl={photoUrl} />
      <FormTextField
        name="displayName"
        label={t('fields.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        name="birthYear"
        label={t('fields.birthYear')}
        placeholder={t('fields.birthYearPlaceholder')}
        inputMode="numeric"
      />
    </Card>
  );
}
