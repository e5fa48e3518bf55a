import type { ReactElement } from 'react';
import { colors } from '../constants/theme';
import { AppText, type AppTextProps } from './AppText';

/** Small secondary text. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color={colors.secondaryText} {...props} />;
}
