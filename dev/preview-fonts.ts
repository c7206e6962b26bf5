import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";

import { FONT_FAMILY } from "~/styles/tokens";

const FONT_URLS = {
  400: Geist_400Regular,
  500: Geist_500Medium,
  600: Geist_600SemiBold,
  700: Geist_700Bold,
};

/** A phone build embeds these fonts. A browser has to download them. */
export function loadPreviewFonts(): void {
  for (const [weight, url] of Object.entries(FONT_URLS)) {
    document.fonts.add(new FontFace(FONT_FAMILY, `url(${url})`, { weight }));
  }
}
