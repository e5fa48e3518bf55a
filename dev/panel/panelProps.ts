import type { DevServices } from '../devServices';

export interface PanelProps {
  services: DevServices;
  /** Remounts the app, which then reads its stored data anew. */
  onRestartApp: () => void;
}
