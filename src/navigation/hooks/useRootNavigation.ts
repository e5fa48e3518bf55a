import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootStackParams } from '../routes';

/** From a screen inside a tab, an action bubbles up to the root stack. */
export function useRootNavigation(): StackNavigationProp<RootStackParams> {
  return useNavigation<StackNavigationProp<RootStackParams>>();
}
