import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { Caption } from '../Caption';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Caption
      role="alert"
      accessibilityLiveRegion="polite"
      color={colors.destructive}
    >
      {message}
    </Caption>
  );
}
