import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS } from '../../../assets/exercises/illustrations';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  accent,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';
import { formatCount, formatNumber } from '../../../utils/formatNumber';

const PICTURE_SIZE = 60;

interface FacetOptionTileProps {
  label: string;
  illustrationSlug: string;
  exerciseCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function FacetOptionTile({
  label,
  illustrationSlug,
  exerciseCount,
  isSelected,
  onPress,
}: FacetOptionTileProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label}, ${formatCount(exerciseCount, 'exercise')}`}
      aria-checked={isSelected}
      disabled={exerciseCount === 0 && !isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Image
        source={ILLUSTRATIONS[illustrationSlug]?.thumbnail}
        contentFit="contain"
        style={styles.picture}
      />
      <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <Caption>{formatNumber(exerciseCount)}</Caption>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon
            name="check-circle"
            size={sizes.iconSmall}
            color={accent.color}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: accent.color, backgroundColor: accent.tint },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
