import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { Asset } from "expo-asset";

const FONTS = [
  { family: "DM Sans", weight: "400", asset: DMSans_400Regular },
  { family: "DM Sans", weight: "500", asset: DMSans_500Medium },
  { family: "DM Sans", weight: "700", asset: DMSans_700Bold },
  { family: "DM Serif Display", weight: "400", asset: DMSerifDisplay_400Regular },
];

/** Registers the fonts that a native build embeds, under the same family names and weights. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONTS.map(async ({ family, weight, asset }) => {
      const fontFace = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight });
      document.fonts.add(await fontFace.load());
    }),
  );
}
