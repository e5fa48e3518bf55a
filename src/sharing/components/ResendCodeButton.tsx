import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useCooldown } from '../hooks/useCooldown';

const RESEND_COOLDOWN_SEC = 30;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({
  email,
  onResent,
}: ResendCodeButtonProps): ReactElement {
  const { shareApi } = useServices();
  const { remainingSec, restartCooldown } = useCooldown(RESEND_COOLDOWN_SEC);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async () => {
      await shareApi.requestSignInCode(email);
      restartCooldown();
      onResent();
      showToast('New code sent');
    },
  });
  if (remainingSec > 0) {
    return (
      <Caption isCentered>
        No email? Check your spam, or resend in {remainingSec} s.
      </Caption>
    );
  }
  return (
    <Button
      isCompact
      variant="plain"
      label="Resend code"
      isBusy={isPending}
      onPress={mutateAsync}
    />
  );
}
