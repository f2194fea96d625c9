import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

import { FONT_FAMILY } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILY.regular]: Figtree_400Regular,
  [FONT_FAMILY.semiBold]: Figtree_600SemiBold,
  [FONT_FAMILY.heading]: Fraunces_600SemiBold,
};
