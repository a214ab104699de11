import { useState } from 'react';
import { ResetCodeStep } from '../../components/auth/ResetCodeStep';
import { ResetEmailStep } from '../../components/auth/ResetEmailStep';
import type { RouteProps } from '../../navigation/appNavigation';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const [email, setEmail] = useState(route.params.email);
  const [hasCode, setHasCode] = useState(false);

  function showCodeStep(enteredEmail: string) {
    setEmail(enteredEmail.trim());
    setHasCode(true);
  }

  return hasCode ? (
    <ResetCodeStep email={email} onChangeEmail={() => setHasCode(false)} />
  ) : (
    <ResetEmailStep initialEmail={email} onContinue={showCodeStep} />
  );
}
