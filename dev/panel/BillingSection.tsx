import type { PanelProps } from './panelProps';

export function BillingSection(_props: PanelProps): null {
  return null;
}
