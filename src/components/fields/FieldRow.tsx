import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { FieldError } from './FieldError';

type ErrorsByLabel = Record<string, string | undefined>;

export const RowErrorsContext = createContext<Dispatch<
  SetStateAction<ErrorsByLabel>
> | null>(null);

/** A row of narrow NumberFields. Their errors appear below it, at full width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const [errors, setErrors] = useState<ErrorsByLabel>({});
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <RowErrorsContext value={setErrors}>{children}</RowErrorsContext>
      </View>
      {Object.entries(errors).map(([label, message]) => (
        <FieldError key={label} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
