import { yupResolver } from '@hookform/resolvers/yup';
import {
  BUDGET_UNIT,
  completeVacancySchema,
  VACANCY_STATUS,
  vacancyDraftSchema,
} from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormDraft } from '@podmoga/mobile/core/forms/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createVacancyId } from '../services/vacancyService.js';
import { useSaveVacancy, useSetVacancyStatus } from './useVacancyMutations.js';

function getFormValues(vacancy) {
  return { ...vacancyDraftSchema.cast(vacancy, { stripUnknown: true }), id: vacancy.id };
}

/**
 * The editor's form. Edits are kept on the device until they are saved, together with the
 * vacancy's id, so that a retry after a restart creates no duplicate.
 * @param {object | null} vacancy The result of `readEditableVacancy`, or `null` for a new one.
 * @param {string | null} [initialCategory] The category that a new vacancy starts with.
 * @returns {object} `submitDraft` and `submitComplete` are `handleSubmit` with either schema.
 */
export function useVacancyForm(vacancy, initialCategory) {
  const firebase = useFirebase();
  const { city } = useSession();
  const saving = useSaveVacancy();
  const statusChange = useSetVacancyStatus();
  const [storedId, setStoredId] = useState(vacancy?.id ?? null);
  const [defaultValues] = useState(() =>
    getFormValues(
      vacancy ?? {
        id: createVacancyId(firebase),
        cityId: city.id,
        category: initialCategory,
        budgetUnit: BUDGET_UNIT.HOUR,
      },
    ),
  );
  const schemaRef = useRef(completeVacancySchema);
  const form = useForm({
    defaultValues,
    resolver: (...parameters) => yupResolver(schemaRef.current)(...parameters),
  });
  const { isDraftRestored, clearDraft } = useFormDraft(`vacancy/${storedId ?? 'new'}`, form);

  function submitWithSchema(schema, onValid) {
    schemaRef.current = schema;
    return form.handleSubmit(onValid)();
  }

  async function saveVacancy(values) {
    await saving.mutateAsync(values);
    await clearDraft();
    setStoredId(values.id);
  }

  async function publishVacancy(values) {
    await saveVacancy(values);
    await statusChange.mutateAsync({ vacancyId: values.id, status: VACANCY_STATUS.PUBLISHED });
  }

  function discardChanges() {
    form.reset(defaultValues);
    return clearDraft();
  }

  return {
    form,
    isDraftRestored,
    discardChanges,
    saveVacancy,
    publishVacancy,
    submitDraft: (onValid) => submitWithSchema(vacancyDraftSchema, onValid),
    submitComplete: (onValid) => submitWithSchema(completeVacancySchema, onValid),
  };
}
