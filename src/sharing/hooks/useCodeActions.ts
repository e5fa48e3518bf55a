import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { formatShareMessage } from '../utils/shareMessage';

interface CodeActions {
  copyCode: (code: string) => Promise<void>;
  /** Opens the system share sheet. */
  sendCode: (workoutName: string, code: string) => Promise<void>;
}

export function useCodeActions(): CodeActions {
  const { textSharing } = useServices();
  return {
    async copyCode(code) {
      await textSharing.writeClipboard(code);
      showToast('Code copied');
    },
    sendCode: (workoutName, code) =>
      textSharing.shareText(formatShareMessage(workoutName, code)),
  };
}
