// Imported by subpath: each package's root would bundle all of its weights.
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import Feather from '@expo/vector-icons/Feather';

export const FONT_ASSETS = {
  Geist_400Regular,
  Geist_500Medium,
  Geist_700Bold,
  Lora_400Regular,
  NotoSansJP_400Regular,
  NotoSansJP_700Bold,
  ...Feather.font,
};
