import {
  DialogActionsContext,
  type DialogContent,
  type DialogOption,
} from '../components/overlays/DialogContext';
import { useRequiredContext } from '../contexts/useRequiredContext';

export interface DialogAction extends DialogOption {
  /** Runs after the dialog has closed. */
  onPress?: () => unknown;
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Each promise settles after the dialog has closed and its action has run. */
interface Dialogs {
  showAlert: (content: DialogContent<DialogAction>) => Promise<void>;
  showMenu: (content: DialogContent<DialogAction>) => Promise<void>;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const actions = useRequiredContext(
    DialogActionsContext,
    'DialogActionsContext',
  );
  return {
    async showAlert(content) {
      const option = await actions.requestDialog('alert', content);
      await option?.onPress?.();
    },
    async showMenu(content) {
      const option = await actions.requestDialog('menu', content);
      await option?.onPress?.();
    },
    async confirmAction({
      confirmLabel,
      cancelLabel = 'Cancel',
      isDestructive = false,
      ...text
    }) {
      const confirmOption: DialogOption = {
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
      };
      const options = [confirmOption, { label: cancelLabel }];
      const option = await actions.requestDialog('alert', { ...text, options });
      return option === confirmOption;
    },
  };
}
