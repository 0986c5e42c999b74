import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { CourierPrime_400Regular_Italic } from '@expo-google-fonts/courier-prime/400Regular_Italic';
import { CourierPrime_700Bold } from '@expo-google-fonts/courier-prime/700Bold';
import { CourierPrime_700Bold_Italic } from '@expo-google-fonts/courier-prime/700Bold_Italic';
import { Cousine_400Regular } from '@expo-google-fonts/cousine/400Regular';
import { Cousine_400Regular_Italic } from '@expo-google-fonts/cousine/400Regular_Italic';
import { Cousine_700Bold } from '@expo-google-fonts/cousine/700Bold';
import { Cousine_700Bold_Italic } from '@expo-google-fonts/cousine/700Bold_Italic';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansDevanagari_400Regular } from '@expo-google-fonts/ibm-plex-sans-devanagari/400Regular';
import { IBMPlexSansDevanagari_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-devanagari/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import {
  NotoNaskhArabic_400Regular,
  NotoNaskhArabic_700Bold,
} from '@expo-google-fonts/noto-naskh-arabic';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';

/** Every bundled text font, by the family name under which it is loaded. */
export const FONT_ASSETS = {
  CourierPrime_400Regular,
  CourierPrime_400Regular_Italic,
  CourierPrime_700Bold,
  CourierPrime_700Bold_Italic,
  Cousine_400Regular,
  Cousine_400Regular_Italic,
  Cousine_700Bold,
  Cousine_700Bold_Italic,
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansDevanagari_400Regular,
  IBMPlexSansDevanagari_600SemiBold,
  JetBrainsMono_600SemiBold,
  NotoNaskhArabic_400Regular,
  NotoNaskhArabic_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
  SourceSerif4_700Bold,
};

export type FontFamily = keyof typeof FONT_ASSETS;
