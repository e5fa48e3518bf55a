import type { PanelProps } from './panelProps';

export function SharingSection(_props: PanelProps): null {
  return null;
}
