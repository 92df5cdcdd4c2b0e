import { TextLink } from '@podmoga/mobile/core/components/index.js';
import { FormCheckbox } from '@podmoga/mobile/core/forms/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * A form checkbox that accepts a legal document and links to its text.
 * @param {{name: string, documentId: 'terms' | 'dataConsent'}} props
 * @returns {import('react').ReactElement}
 */
export function ConsentCheckbox({ name, documentId }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const verb = t(`welcome.${documentId}.verb`);
  const link = t(`welcome.${documentId}.link`);
  return (
    <FormCheckbox name={name} label={`${verb} ${link}`}>
      {`${verb} `}
      <TextLink onPress={() => navigation.navigate('LegalDocument', { documentId })}>
        {link}
      </TextLink>
    </FormCheckbox>
  );
}
