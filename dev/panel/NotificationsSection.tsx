import type { PanelProps } from './panelProps';

export function NotificationsSection(_props: PanelProps): null {
  return null;
}
