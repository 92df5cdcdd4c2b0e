import { ROLE, SELECTABLE_ROLE } from '@podmoga/domain';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation } from '@tanstack/react-query';
import { setUserRoles, updateUser } from '../services/accountService.js';

// Each mutation shows its own failure. The session's listener delivers the changed user.

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes fields of the `users` document.
 */
export function useUpdateUser() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const toast = useToast();
  return useMutation({
    mutationFn: (fields) => updateUser(firebase, userId, fields),
    onError: toast.showError,
  });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{roles, displayName, cityId}`.
 *   A user who chooses both roles starts as a worker, to fill in the profile.
 */
export function useChooseRoles() {
  const firebase = useFirebase();
  const { userId, setActiveRole } = useSession();
  const toast = useToast();
  return useMutation({
    async mutationFn({ roles, displayName, cityId }) {
      setActiveRole(roles.includes(ROLE.WORKER) ? ROLE.WORKER : ROLE.EMPLOYER);
      await updateUser(firebase, userId, { displayName, cityId });
      await setUserRoles(firebase, roles);
    },
    onError: toast.showError,
  });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the second role, and makes it active.
 */
export function useAddRole() {
  const firebase = useFirebase();
  const { setActiveRole } = useSession();
  const toast = useToast();
  return useMutation({
    mutationFn: () => setUserRoles(firebase, Object.values(SELECTABLE_ROLE)),
    onSuccess: (_result, role) => setActiveRole(role),
    onError: toast.showError,
  });
}
