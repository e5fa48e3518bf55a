import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EqualColumns } from '../../components/EqualColumns';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, palette, radii, spacing } from '../../constants/theme';
import {
  GENERATOR_STYLES,
  type GeneratorStyle,
} from '../../exercises/models/categories';
import { GENERATOR_STYLE_LABELS } from '../../exercises/models/categoryLabels';
import { splitIntoChunks } from '../../utils/collections';
import { STYLE_APPEARANCES } from '../models/styleAppearance';

const STYLE_ROWS = splitIntoChunks(GENERATOR_STYLES, 2);

interface StylePickerProps {
  selectedStyle: GeneratorStyle;
  onSelect: (style: GeneratorStyle) => void;
}

export function StylePicker({
  selectedStyle,
  onSelect,
}: StylePickerProps): ReactElement {
  function renderCard(style: GeneratorStyle): ReactElement {
    const { icon, summary, color: colorTag } = STYLE_APPEARANCES[style];
    const { color, tint } = palette[colorTag];
    const isSelected = style === selectedStyle;
    const detailColor = isSelected ? colors.onColor : color;
    return (
      <Touchable
        key={style}
        role="radio"
        aria-label={GENERATOR_STYLE_LABELS[style]}
        accessibilityHint={summary}
        aria-checked={isSelected}
        onPress={() => onSelect(style)}
        style={[styles.card, { backgroundColor: isSelected ? color : tint }]}
      >
        <View style={styles.icons}>
          <Icon name={icon} color={detailColor} />
          {isSelected && <Icon name="check-circle" color={detailColor} />}
        </View>
        <AppText
          variant="label"
          color={isSelected ? colors.onColor : colors.text}
        >
          {GENERATOR_STYLE_LABELS[style]}
        </AppText>
        <AppText variant="caption" color={detailColor}>
          {summary}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Style" style={styles.grid}>
      {STYLE_ROWS.map(row => (
        <EqualColumns key={row[0]}>{row.map(renderCard)}</EqualColumns>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  card: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
});
