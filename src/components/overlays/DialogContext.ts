import { createContext } from 'react';
import type { ButtonVariant } from '../Button';
import type { IconName } from '../Icon';

export interface DialogOption {
  label: string;
  /** Shown below `label` in a menu. */
  subtitle?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Set on every option of a menu that selects one value. */
  isSelected?: boolean;
}

export interface DialogContent<Option extends DialogOption = DialogOption> {
  title: string;
  message?: string;
  options: Option[];
}

export interface DialogRequest extends DialogContent {
  id: number;
  presentation: 'alert' | 'menu';
  /** `optionIndex` is null if the dialog was dismissed. */
  onClosed: (optionIndex: number | null) => void;
}

export interface DialogActions {
  /** Resolves to the chosen option once the dialog has closed. */
  requestDialog<Option extends DialogOption>(
    presentation: DialogRequest['presentation'],
    content: DialogContent<Option>,
  ): Promise<Option | null>;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export const DialogActionsContext = createContext<DialogActions | null>(null);

/** The request to show, and the host that shows it. */
export const ActiveDialogContext = createContext<{
  request?: DialogRequest;
  hostId?: string;
}>({});
