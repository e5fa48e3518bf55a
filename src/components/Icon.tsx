import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { colors, sizes } from '../constants/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = colors.text,
}: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  );
});
