import { yupResolver } from '@hookform/resolvers/yup';
import {
  BUDGET_UNIT,
  completeVacancySchema,
  VACANCY_STATUS,
  vacancyDraftSchema,
} from '@podmoga/domain';
import { useFormDraft } from '@podmoga/mobile/core/forms/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useNewVacancyId } from './useNewVacancyId.js';
import { useSaveVacancy, useSetVacancyStatus } from './useVacancyMutations.js';

function getFormValues(vacancy) {
  return { ...vacancyDraftSchema.cast(vacancy, { stripUnknown: true }), id: vacancy.id };
}

/**
 * The editor's form. Edits are kept on the device under the vacancy's id until they are saved.
 * For a new vacancy, mount it once `useNewVacancyId` has loaded.
 * @param {object | null} vacancy The result of `readEditableVacancy`, or `null` for a new one.
 * @param {string | null} [initialCategory] The category that a new vacancy starts with.
 * @returns {object} `submitDraft` and `submitComplete` are `handleSubmit` with either schema.
 */
export function useVacancyForm(vacancy, initialCategory) {
  const { city } = useSession();
  const saving = useSaveVacancy();
  const statusChange = useSetVacancyStatus();
  const { newVacancyId, replaceNewVacancyId } = useNewVacancyId();
  const [defaultValues, setDefaultValues] = useState(() =>
    getFormValues(
      vacancy ?? {
        id: newVacancyId,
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
  const { isDraftRestored, clearDraft } = useFormDraft(`vacancy/${defaultValues.id}`, form);

  function submitWithSchema(schema, onValid) {
    schemaRef.current = schema;
    return form.handleSubmit(onValid)();
  }

  async function saveVacancy(values) {
    await saving.mutateAsync(values);
    // The draft of an interrupted first save can also be finished from My items.
    if (values.id === newVacancyId) replaceNewVacancyId();
    await clearDraft();
  }

  async function publishVacancy(values) {
    await saveVacancy(values);
    await statusChange.mutateAsync({ vacancyId: values.id, status: VACANCY_STATUS.PUBLISHED });
  }

  function discardChanges() {
    // An interrupted save may have stored the old id, which another text must not overwrite.
    if (vacancy?.id === newVacancyId) replaceNewVacancyId();
    const values = vacancy ? defaultValues : { ...defaultValues, id: replaceNewVacancyId() };
    setDefaultValues(values);
    form.reset(values);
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
