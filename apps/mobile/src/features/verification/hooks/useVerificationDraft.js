import { HOUR_MS } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

// Android may kill the app while the camera is open, and iOS does when its permission changes. The
// draft is stored only while the form is open, so one that exists at launch was interrupted.

/**
 * @typedef {object} VerificationDraft
 * @property {object} values The form's fields except the document number.
 * @property {string[]} pictureUris Every file that the camera has written, accepted or not.
 * @property {number | null} replacedSubmittedAt Identifies the submission that the form replaces.
 * @property {number} updatedAt
 */

const STORAGE_KEY = 'verificationDraft';
const DRAFT_LIFETIME_MS = HOUR_MS;
const EMPTY_DRAFT = { values: {}, pictureUris: [], replacedSubmittedAt: null };

function isValidDraft(draft) {
  return Array.isArray(draft?.pictureUris) && Boolean(draft.values);
}

function getDraftOrEmpty(draft) {
  return isValidDraft(draft) ? draft : EMPTY_DRAFT;
}

/**
 * @returns {{draft: VerificationDraft | null, isDraftLoaded: boolean,
 *   updateDraft: (fields: Partial<VerificationDraft>) => void, recordPicture: (uri: string) => void,
 *   discardDraft: () => void}} `discardDraft` also deletes the pictures' files.
 */
export function useVerificationDraft() {
  const { imagePicker } = useAdapters();
  const [draft, setDraft, isDraftLoaded] = useStoredState(STORAGE_KEY, null, isValidDraft);

  const updateDraft = useCallback(
    (fields) =>
      setDraft((stored) => ({ ...getDraftOrEmpty(stored), ...fields, updatedAt: Date.now() })),
    [setDraft],
  );

  function recordPicture(uri) {
    updateDraft({ pictureUris: [...getDraftOrEmpty(draft).pictureUris, uri] });
  }

  function discardDraft() {
    if (!draft) return;
    draft.pictureUris.forEach((uri) => imagePicker.deleteImage(uri));
    setDraft(null);
  }

  return { draft, isDraftLoaded, updateDraft, recordPicture, discardDraft };
}

/** At launch, reopens a form that was interrupted within the last hour, and erases an older one. */
export function useResumeVerification() {
  const navigation = useNavigation();
  const { draft, isDraftLoaded, discardDraft } = useVerificationDraft();

  const resumeDraft = useEffectEvent(() => {
    if (!draft) return;
    if (Date.now() < draft.updatedAt + DRAFT_LIFETIME_MS) navigation.navigate('Verification');
    else discardDraft();
  });

  useEffect(() => {
    if (isDraftLoaded) resumeDraft();
  }, [isDraftLoaded]);
}
