import { SIGN_IN_CODE } from '@podmoga/domain';
import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// Android may kill the app while the user looks for the code in another one.

const STORAGE_KEY = 'pendingCodeRequest';

/**
 * Stores `codeRequest` until the user leaves the code entry.
 * @param {import('../services/authService.js').CodeRequest} codeRequest
 */
export function useStorePendingSignIn(codeRequest) {
  const storage = useUserStorage();
  const navigation = useNavigation();
  useEffect(() => {
    storage.setItem(STORAGE_KEY, codeRequest);
    return navigation.addListener('beforeRemove', () => storage.removeItem(STORAGE_KEY));
  }, [storage, navigation, codeRequest]);
}

/** Reopens the code entry after a restart, while its code is still valid. */
export function useResumePendingSignIn() {
  const storage = useUserStorage();
  const navigation = useNavigation();
  useEffect(() => {
    async function resumeSignIn() {
      const codeRequest = await storage.getItem(STORAGE_KEY);
      if (!codeRequest) return;
      const sentAt = codeRequest.resendAt - SIGN_IN_CODE.RESEND_DELAY_MS;
      if (Date.now() < sentAt + SIGN_IN_CODE.LIFETIME_MS) {
        navigation.navigate('CodeEntry', codeRequest);
      }
    }
    resumeSignIn();
  }, [storage, navigation]);
}
