import type { PanelProps } from './panelProps';

export function SampleDataSection(_props: PanelProps): null {
  return null;
}
