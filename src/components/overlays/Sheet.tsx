import type { PropsWithChildren, ReactElement } from 'react';
import { AppModal, type ModalLifecycleProps } from './AppModal';
import { DialogHost } from './DialogHost';
import { SheetFrame } from './SheetFrame';
import { ToastHost } from './ToastHost';

interface SheetProps extends ModalLifecycleProps, PropsWithChildren {
  isFullHeight?: boolean;
}

/** A bottom sheet. Its child is a SheetPage, mounted only while it is open. */
export function Sheet({
  isFullHeight,
  children,
  ...lifecycleProps
}: SheetProps): ReactElement {
  return (
    <AppModal placement="bottom" {...lifecycleProps}>
      <SheetFrame isFullHeight={isFullHeight}>{children}</SheetFrame>
      <DialogHost />
      {/* While the sheet closes, toasts go to the host below it. */}
      {lifecycleProps.isVisible && <ToastHost />}
    </AppModal>
  );
}
