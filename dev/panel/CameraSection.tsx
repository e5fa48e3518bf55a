import type { PanelProps } from './panelProps';

export function CameraSection(_props: PanelProps): null {
  return null;
}
