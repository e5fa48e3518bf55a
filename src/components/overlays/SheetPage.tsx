import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { Footer } from '../screen/Footer';
import { HeaderBar } from '../screen/HeaderBar';

interface SheetPageProps extends PropsWithChildren {
  title: string;
  /** Shows Back in place of Close. */
  isSubpage?: boolean;
  onClose: () => unknown;
  actions?: ReactNode;
  footer?: ReactNode;
}

export function SheetPage({
  title,
  isSubpage = false,
  onClose,
  actions,
  footer,
  children,
}: SheetPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <>
      <HeaderBar
        title={title}
        actions={actions}
        leading={
          <IconButton
            icon={isSubpage ? 'chevron-left' : 'close'}
            label={isSubpage ? 'Back' : 'Close'}
            onPress={onClose}
          />
        }
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <Footer bottomInset={insets.bottom}>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
});
