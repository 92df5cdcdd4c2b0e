import { yupResolver } from '@hookform/resolvers/yup';
import { VERIFICATION_FORM_SCHEMAS, VERIFICATION_KIND, VERIFICATION_PHOTOS } from '@podmoga/domain';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useVerificationDraft } from './useVerificationDraft.js';

function omitDocumentNumber(values) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name !== 'documentNumber'));
}

/**
 * The form of `kind`, which starts from the loaded draft and stores each edit in it.
 * @param {string} kind A `VERIFICATION_KIND` value.
 * @param {string} displayName
 * @returns {{form: import('react-hook-form').UseFormReturn, hasInput: boolean}}
 */
export function useVerificationForm(kind, displayName) {
  const { draft, updateDraft } = useVerificationDraft();
  const photos = VERIFICATION_PHOTOS[kind];
  const form = useForm({
    resolver: yupResolver(VERIFICATION_FORM_SCHEMAS[kind]),
    defaultValues: {
      ...(kind === VERIFICATION_KIND.WORKER_PASSPORT ? { documentNumber: '' } : { displayName }),
      ...Object.fromEntries(photos.map((photo) => [photo, null])),
      ...draft?.values,
    },
  });
  const { subscribe } = form;

  useEffect(() => {
    updateDraft({});
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => updateDraft({ values: omitDocumentNumber(values) }),
    });
  }, [subscribe, updateDraft]);

  const hasPhoto = photos.some((photo) => draft?.values[photo]);
  return { form, hasInput: form.formState.isDirty || hasPhoto };
}
