import { CodeConfirmation } from '../components/CodeConfirmation.js';
import { useSignIn } from '../hooks/useCodeMutations.js';
import { useStorePendingSignIn } from '../hooks/usePendingSignIn.js';

/**
 * Signs in with the code that Welcome requested.
 * @param {{navigation: object, route: {params: import('../services/authService.js').CodeRequest}}} props
 * @returns {import('react').ReactElement}
 */
export function CodeEntryScreen({ navigation, route: { params: codeRequest } }) {
  const signIn = useSignIn(codeRequest.contact);
  useStorePendingSignIn(codeRequest);
  return (
    <CodeConfirmation
      codeRequest={codeRequest}
      redemption={signIn}
      onResent={(nextRequest) => navigation.setParams(nextRequest)}
    />
  );
}
