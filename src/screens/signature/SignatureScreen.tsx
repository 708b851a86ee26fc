import { useState, type ReactNode } from 'react';

import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';

import { SavedSignature } from './SavedSignature';
import { SignatureEditor } from './SignatureEditor';

/** Opens on the pad unless the request has a current signature. */
export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactNode {
  const request = useRequest(route.params.requestId);
  const [isSigningAgain, setIsSigningAgain] = useState(false);
  const { signature } = request;

  if (!signature || signature.staleReason || isSigningAgain) {
    return <SignatureEditor request={request} onSaved={() => setIsSigningAgain(false)} />;
  }
  return (
    <SavedSignature
      request={request}
      signedAt={signature.signedAt}
      onSignAgain={() => setIsSigningAgain(true)}
    />
  );
}
