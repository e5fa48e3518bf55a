import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetPage } from '../../../components/overlays/SheetPage';
import { useSheet } from '../../../hooks/useSheet';

interface OptionsRowProps<Option extends string> {
  title: string;
  description: string;
  options: readonly Option[];
  labelByOption: Record<Option, string>;
  selectedOptions: readonly Option[];
  /** A press on an option closes the sheet. */
  isSingleChoice?: boolean;
  onPress: (option: Option) => void;
}

/** Shows the selected options, and opens a sheet to change them. */
export function OptionsRow<Option extends string>({
  title,
  description,
  options,
  labelByOption,
  selectedOptions,
  isSingleChoice = false,
  onPress,
}: OptionsRowProps<Option>): ReactElement {
  const { sheetProps, openSheet } = useSheet();
  const getLabel = (option: Option): string => labelByOption[option];
  const summary = selectedOptions.map(getLabel).join(', ') || 'None';
  const isList = selectedOptions.length > 1;

  function handleOptionPress(option: Option): void {
    onPress(option);
    if (isSingleChoice) {
      sheetProps.onClose();
    }
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={isList && summary}
        value={isList ? undefined : summary}
        onPress={openSheet}
      />
      <Sheet {...sheetProps}>
        <SheetPage
          title={title}
          onClose={sheetProps.onClose}
          footer={
            !isSingleChoice && (
              <Button label="Done" onPress={sheetProps.onClose} />
            )
          }
        >
          <Caption variant="callout">{description}</Caption>
          <ChipGroup
            role={isSingleChoice ? 'radio' : 'checkbox'}
            options={options}
            getLabel={getLabel}
            selectedOptions={selectedOptions}
            onPress={handleOptionPress}
          />
        </SheetPage>
      </Sheet>
    </>
  );
}
