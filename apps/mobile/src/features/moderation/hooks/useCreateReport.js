import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';

import { createReport } from '../services/reportService.js';

/**
 * @param {{onSuccess: () => unknown}} callbacks
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the report form's values.
 */
export function useCreateReport({ onSuccess }) {
  const firebase = useFirebase();
  return useMutation({ mutationFn: (report) => createReport(firebase, report), onSuccess });
}
