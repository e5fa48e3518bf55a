import type { ReactElement } from 'react';
import type { ModalLifecycleProps } from '../../components/overlays/AppModal';
import { Sheet } from '../../components/overlays/Sheet';
import { PaywallPage } from './PaywallPage';

/** The paywall for a screen that has no other sheet open. */
export function PaywallSheet(props: ModalLifecycleProps): ReactElement {
  return (
    <Sheet isFullHeight {...props}>
      <PaywallPage onClose={props.onClose} />
    </Sheet>
  );
}
