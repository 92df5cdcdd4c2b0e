import { yupResolver } from '@hookform/resolvers/yup';
import { createProfileSchema, getListingPoint } from '@podmoga/domain';
import { useFormDraft } from '@podmoga/mobile/core/forms/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

const COPIED_FIELD_NAMES = [
  'birthYear',
  'categories',
  'tutorSubjects',
  'childAgeGroups',
  'hourlyRate',
  'cityId',
  'availability',
  'availableFrom',
  'schedules',
  'experienceYears',
  'about',
  'skills',
  'education',
  'languages',
  'citizenship',
  'hobbies',
  'hasLicence',
];

function buildFormValues({ profile, displayName, address }) {
  return {
    ...Object.fromEntries(COPIED_FIELD_NAMES.map((name) => [name, profile[name]])),
    displayName,
    address,
    point: getListingPoint(profile),
    skillText: '',
  };
}

/**
 * The editor's form, with its stored draft. The photo is uploaded separately, so it is validated
 * from `profile`.
 * @param {import('@podmoga/domain').WorkerProfile} profile
 * @param {string} address
 * @returns {{form: import('react-hook-form').UseFormReturn, isDraftRestored: boolean,
 *   resetForm: (values?: object) => Promise<void>,
 *   submitForm: (options: {published: boolean}, onValid: Function) => Promise<void>}} `resetForm`
 *   also deletes the draft; `published` adds the requirements of a searchable profile.
 */
export function useProfileForm(profile, address) {
  const { user } = useSession();
  const storedValues = buildFormValues({ profile, address, displayName: user.displayName });
  const isPublishingRef = useRef(false);
  const form = useForm({
    defaultValues: storedValues,
    resolver(values, ...resolverArguments) {
      const published = isPublishingRef.current;
      const resolve = yupResolver(createProfileSchema({ nowMs: Date.now(), published }));
      return resolve({ ...values, published, photoUrl: profile.photoUrl }, ...resolverArguments);
    },
  });
  const { isDraftRestored, clearDraft } = useFormDraft('profile', form);

  function resetForm(values = storedValues) {
    form.reset(values);
    return clearDraft();
  }

  function submitForm({ published }, onValid) {
    isPublishingRef.current = published;
    return form.handleSubmit(onValid)();
  }

  return { form, isDraftRestored, resetForm, submitForm };
}
