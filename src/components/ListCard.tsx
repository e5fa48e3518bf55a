import {
  Children,
  isValidElement,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Separator } from './Separator';

/** A card of rows with separators between them. */
export function ListCard({
  tint,
  children,
}: PropsWithChildren<{ tint?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card tint={tint} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs, gap: 0 },
});
