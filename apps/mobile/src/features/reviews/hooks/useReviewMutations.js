import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { saveReview, saveReviewReply } from '../services/reviewService.js';

function useReviewMutation(workerId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A refusal can mean that another device has replied, so it also reloads the list.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ['reviews', 'pages', workerId] });
    },
  });
}

/**
 * @param {string} workerId
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{rating, text}`.
 */
export function useSaveReview(workerId) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useReviewMutation(workerId, (values) =>
    saveReview(firebase, { ...values, workerId, authorId: userId }),
  );
}

/**
 * @param {import('@podmoga/domain').Review} review
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{text}`.
 */
export function useSaveReviewReply(review) {
  const firebase = useFirebase();
  return useReviewMutation(review.workerId, ({ text }) => saveReviewReply(firebase, review, text));
}
