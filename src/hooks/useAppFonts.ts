import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { fonts } from '../constants/theme';

const FONT_ASSETS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semiBold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.figure]: BarlowCondensed_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Returns true once loading has ended. After a failure, system fonts apply. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
