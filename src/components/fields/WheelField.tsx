import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { accent, colors } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { SheetPage } from '../overlays/SheetPage';
import { FieldError } from './FieldError';

export interface WheelFieldProps<Value> {
  label: string;
  value: Value;
  /** Called when the user confirms the sheet. */
  onChange: (value: Value) => void;
  /** The colour of the value. */
  color?: string;
  error?: string;
}

interface WheelContent<Value> {
  valueText: string;
  renderWheels: (draft: Value, setDraft: (draft: Value) => void) => ReactNode;
}

/** A row for a ListCard, with a value pill that opens wheels in a sheet. */
export function WheelField<Value>({
  label,
  value,
  onChange,
  color = accent.color,
  error,
  valueText,
  renderWheels,
}: WheelFieldProps<Value> & WheelContent<Value>): ReactElement {
  const { sheetProps, openSheet } = useSheet();
  const [draft, setDraft] = useState(value);

  function editValue(): void {
    setDraft(value);
    openSheet();
  }

  function confirmDraft(): void {
    onChange(draft);
    sheetProps.onClose();
  }

  return (
    <View>
      <ListRow
        title={label}
        subtitle={error && <FieldError message={error} />}
        trailing={
          <Badge
            isLarge
            label={valueText}
            colorPair={{ color, tint: colors.field }}
          />
        }
        onPress={editValue}
      />
      <Sheet {...sheetProps}>
        <SheetPage
          title={label}
          onClose={sheetProps.onClose}
          footer={<Button label="Done" onPress={confirmDraft} />}
        >
          {renderWheels(draft, setDraft)}
        </SheetPage>
      </Sheet>
    </View>
  );
}
