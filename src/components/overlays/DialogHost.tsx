import { useContext, useEffect, useId, type ReactElement } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import { Dialog } from './Dialog';
import { ActiveDialogContext, DialogActionsContext } from './DialogContext';

export function DialogHost(): ReactElement | null {
  const ownId = useId();
  const { request, hostId } = useContext(ActiveDialogContext);
  const actions = useRequiredContext(
    DialogActionsContext,
    'DialogActionsContext',
  );
  useEffect(() => actions.registerHost(ownId), [actions, ownId]);

  if (!request || hostId !== ownId) {
    return null;
  }
  return <Dialog key={request.id} request={request} />;
}
