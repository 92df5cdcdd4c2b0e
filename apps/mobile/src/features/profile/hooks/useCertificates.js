import { IMAGE_KIND } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useImageUpload } from '@podmoga/mobile/features/images/hooks/useImageUpload.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteCertificate,
  readCertificates,
  renameCertificate,
} from '../services/certificateService.js';

/**
 * @param {string} workerId
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useCertificates(workerId) {
  const firebase = useFirebase();
  return useQuery({
    queryKey: ['certificates', workerId],
    queryFn: () => readCertificates(firebase, workerId),
  });
}

function useCertificateMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['certificates'] }),
  });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{image, title}` to add a
 *   certificate, or `{id, title}` to rename one.
 */
export function useSaveCertificate() {
  const firebase = useFirebase();
  const upload = useImageUpload(IMAGE_KIND.CERTIFICATE);
  return useCertificateMutation(({ id, image, title }) =>
    id ? renameCertificate(firebase, { id, title }) : upload.mutateAsync({ image, title }),
  );
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the certificate's id.
 */
export function useDeleteCertificate() {
  const firebase = useFirebase();
  return useCertificateMutation((certificateId) => deleteCertificate(firebase, certificateId));
}
