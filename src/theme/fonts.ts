import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

export const fontSources: Record<string, FontSource> = {
  BarlowCondensed_700Bold,
  BarlowCondensed_800ExtraBold_Italic,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...(Ionicons.font as Record<string, FontSource>),
  ...(MaterialCommunityIcons.font as Record<string, FontSource>),
};
