import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import type { ExerciseType } from '../models/categories';
import { EXERCISE_TYPE_APPEARANCE } from './exerciseTypeAppearance';

/** Percentages of the picture's shorter side. */
const CIRCLE_RADII = [36, 52, 68];
const ICON_SIZE_PERCENT = 46;

const CIRCLE_OPACITY = 0.07;

/** Fills its parent, for an exercise with no photo and no illustration. */
export function ExerciseTypePicture({
  type,
}: {
  type: ExerciseType;
}): ReactElement {
  const { color, tint, icon } = EXERCISE_TYPE_APPEARANCE[type];
  const [shorterSide, setShorterSide] = useState(0);
  return (
    <View
      style={[styles.picture, { backgroundColor: tint }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setShorterSide(Math.min(layout.width, layout.height))
      }
    >
      <Svg
        viewBox="-50 -50 100 100"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        {CIRCLE_RADII.map(radius => (
          <Circle
            key={radius}
            r={radius}
            fill={color}
            opacity={CIRCLE_OPACITY}
          />
        ))}
      </Svg>
      {shorterSide > 0 && (
        <Icon
          name={icon}
          color={color}
          size={(shorterSide * ICON_SIZE_PERCENT) / 100}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
