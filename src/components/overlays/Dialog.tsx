import { useState, type ReactElement } from 'react';
import { AlertCard } from './AlertCard';
import { AppModal } from './AppModal';
import type { DialogRequest } from './DialogContext';
import { MenuList } from './MenuList';

export function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const [answer, setAnswer] = useState<{ optionIndex: number | null }>();
  const isMenu = request.presentation === 'menu';

  /** The first answer counts: the dialog stays tappable while it closes. */
  function closeDialog(optionIndex: number | null): void {
    setAnswer(firstAnswer => firstAnswer ?? { optionIndex });
  }

  return (
    <AppModal
      placement={isMenu ? 'bottom' : 'center'}
      isVisible={answer === undefined}
      onClose={() => closeDialog(null)}
      onClosed={() => request.onClosed(answer?.optionIndex ?? null)}
    >
      {isMenu ? (
        <MenuList content={request} onClose={closeDialog} />
      ) : (
        <AlertCard content={request} onClose={closeDialog} />
      )}
    </AppModal>
  );
}
