import { isRetryableError } from '@podmoga/mobile/core/errors/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { linkContact, requestCode, signInWithToken, verifyCode } from '../services/authService.js';

/** @typedef {import('../services/authService.js').Contact} Contact */

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes a `Contact`; gives a `CodeRequest`.
 */
export function useRequestCode() {
  const firebase = useFirebase();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (contact) => requestCode(firebase, { contact, language: i18n.language }),
  });
}

/**
 * @param {Contact} contact
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes a code.
 */
export function useSignIn(contact) {
  const firebase = useFirebase();
  const { i18n } = useTranslation();
  // A code is accepted once, so a retry after a failed connection reuses its token.
  const tokenRef = useRef(null);
  return useMutation({
    async mutationFn(code) {
      tokenRef.current ??= await verifyCode(firebase, { contact, code, language: i18n.language });
      await signInWithToken(firebase, tokenRef.current);
    },
    onError(error) {
      if (!isRetryableError(error)) tokenRef.current = null;
    },
  });
}

/**
 * @param {Contact} contact
 * @param {() => void} onLinked
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes a code.
 */
export function useLinkContact(contact, onLinked) {
  const firebase = useFirebase();
  return useMutation({
    mutationFn: (code) => linkContact(firebase, { contact, code }),
    onSuccess: onLinked,
  });
}
