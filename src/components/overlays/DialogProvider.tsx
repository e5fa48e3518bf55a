import {
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ActiveDialogContext,
  DialogActionsContext,
  type DialogActions,
  type DialogRequest,
} from './DialogContext';
import { DialogHost } from './DialogHost';

/**
 * Shows dialogs one at a time. iOS presents a modal only from the topmost one,
 * so an open sheet has its own host, and the newest host shows the dialog.
 */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<DialogRequest[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const nextRequestIdRef = useRef(0);

  const actions = useMemo<DialogActions>(
    () => ({
      requestDialog: (presentation, content) =>
        new Promise(resolve => {
          const id = nextRequestIdRef.current++;
          const onClosed = (optionIndex: number | null): void => {
            setQueue(requests => requests.filter(request => request.id !== id));
            resolve(optionIndex === null ? null : content.options[optionIndex]);
          };
          setQueue(requests => [
            ...requests,
            { ...content, id, presentation, onClosed },
          ]);
        }),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );

  return (
    <DialogActionsContext value={actions}>
      <ActiveDialogContext
        value={{ request: queue[0], hostId: hostIds.at(-1) }}
      >
        <DialogHost />
        {children}
      </ActiveDialogContext>
    </DialogActionsContext>
  );
}
