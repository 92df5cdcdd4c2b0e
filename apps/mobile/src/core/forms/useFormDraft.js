import { useCallback, useEffect, useState } from 'react';

import { useUserStorage } from '../storage/index.js';

function isCompatibleValue(formValue, draftValue) {
  if (Array.isArray(formValue) || Array.isArray(draftValue)) {
    return Array.isArray(formValue) && Array.isArray(draftValue);
  }
  // A choice that has a value can be cleared to null; an empty text field cannot.
  return (
    typeof formValue !== 'string' ||
    typeof draftValue === 'string' ||
    (draftValue === null && formValue !== '')
  );
}

/** A draft can come from an earlier version of the form, so only its compatible fields are taken. */
function mergeDraft(formValues, draft) {
  const draftEntries = Object.entries(draft).filter(
    ([name, value]) => name in formValues && isCompatibleValue(formValues[name], value),
  );
  return { ...formValues, ...Object.fromEntries(draftEntries) };
}

/**
 * Stores the values of `form` on every edit and restores them when the form mounts again. A null
 * `key` turns this off. Values must survive JSON, and must hold no document numbers.
 * @param {string | null} key Unique among the user's forms, such as `vacancy/${id}`.
 * @param {import('react-hook-form').UseFormReturn} form
 * @returns {{isDraftRestored: boolean, clearDraft: () => Promise<void>}}
 */
export function useFormDraft(key, form) {
  const storage = useUserStorage();
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const storageKey = key && `formDraft/${key}`;
  const { getValues, reset, watch } = form;

  useEffect(() => {
    if (!storageKey) {
      return undefined;
    }
    let canRestore = true;

    async function restoreDraft() {
      const draft = await storage.getItem(storageKey);
      if (draft && canRestore) {
        reset(mergeDraft(getValues(), draft), { keepDefaultValues: true });
        setIsDraftRestored(true);
      }
    }

    // `name` is undefined for a reset, which is not an edit.
    const subscription = watch((values, { name }) => {
      if (name) {
        canRestore = false;
        storage.setItem(storageKey, values);
      }
    });
    restoreDraft();

    return () => {
      canRestore = false;
      subscription.unsubscribe();
    };
  }, [storage, storageKey, getValues, reset, watch]);

  const clearDraft = useCallback(async () => {
    setIsDraftRestored(false);
    if (storageKey) {
      await storage.removeItem(storageKey);
    }
  }, [storage, storageKey]);

  return { isDraftRestored, clearDraft };
}
