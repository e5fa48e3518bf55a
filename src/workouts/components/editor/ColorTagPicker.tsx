import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetPage } from '../../../components/overlays/SheetPage';
import { Touchable } from '../../../components/Touchable';
import { palette, sizes, spacing } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { COLOR_TAGS, type ColorTag } from '../../models/workout';

interface ColorTagPickerProps {
  selectedTag: ColorTag;
  onSelect: (colorTag: ColorTag) => void;
}

/** A dot in the workout's colour, which opens the choice of colours. */
export function ColorTagPicker({
  selectedTag,
  onSelect,
}: ColorTagPickerProps): ReactElement {
  const { sheetProps, openSheet } = useSheet();
  return (
    <View>
      <Touchable
        aria-label={`Colour tag: ${selectedTag}`}
        onPress={openSheet}
        style={styles.touchTarget}
      >
        <Icon
          name="circle"
          size={sizes.iconLarge}
          color={palette[selectedTag].color}
        />
      </Touchable>
      <Sheet {...sheetProps}>
        <SheetPage title="Colour tag" onClose={sheetProps.onClose}>
          <View role="radiogroup" style={styles.swatches}>
            {COLOR_TAGS.map(colorTag => (
              <Touchable
                key={colorTag}
                role="radio"
                aria-label={colorTag}
                aria-checked={colorTag === selectedTag}
                onPress={() => {
                  onSelect(colorTag);
                  sheetProps.onClose();
                }}
              >
                <Icon
                  name={colorTag === selectedTag ? 'check-circle' : 'circle'}
                  size={sizes.touchTarget}
                  color={palette[colorTag].color}
                />
              </Touchable>
            ))}
          </View>
        </SheetPage>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: spacing.xs },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.lg,
  },
});
