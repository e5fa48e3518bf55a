import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { formatSelection } from '../../../utils/formatSelection';
import { FACETS, type FacetName } from '../../models/exerciseFilters';

interface FacetChipProps {
  facetName: FacetName;
  selectedOptions: readonly string[];
  onOpen: () => void;
  onClear: () => void;
}

export function FacetChip({
  facetName,
  selectedOptions,
  onOpen,
  onClear,
}: FacetChipProps): ReactElement {
  const { title, labelByOption } = FACETS[facetName];
  const labels = selectedOptions.map(option => labelByOption[option]);
  if (labels.length === 0) {
    return (
      <Chip
        role="button"
        label={title}
        trailingIcon="chevron-down"
        onPress={onOpen}
      />
    );
  }
  return (
    <View>
      <Chip
        role="button"
        isSelected
        label={formatSelection(labels[0], labels.length)}
        accessibleName={`${title}: ${labels.join(', ')}`}
        trailingIcon="close"
        onPress={onOpen}
      />
      <Touchable
        aria-label={`Clear ${title.toLowerCase()}`}
        onPress={onClear}
        style={styles.clearTarget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the chip's close icon and the gap after it.
  clearTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -spacing.sm,
    width: sizes.touchTarget,
  },
});
