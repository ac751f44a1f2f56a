import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { openInAppBrowser } from "@/lib/external-links";

import tmdbLogo from "./tmdb-logo.json";

// TMDB's terms prescribe this wording, and a logo that is less prominent than the app's name.
const TMDB_NOTICE =
  "This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.";

export function Attribution(): ReactNode {
  return (
    <View className="items-center gap-5 px-8 pt-9">
      <View accessible className="items-center">
        <Text variant="title">Cuemark</Text>
        <Text variant="metadata" color="muted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <View className="max-w-84 items-center">
        <Pressable
          role="link"
          onPress={() => openInAppBrowser("https://www.themoviedb.org")}
          className="items-center gap-2 active:opacity-60"
        >
          <Svg width={44} height={44} viewBox="0 0 24 24" aria-hidden>
            <Path d={tmdbLogo.path} fill={tmdbLogo.color} />
          </Svg>
          <Text variant="metadata" color="muted" className="text-center">
            {TMDB_NOTICE}
          </Text>
        </Pressable>
        <Pressable
          role="link"
          onPress={() => openInAppBrowser("https://www.justwatch.com")}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Text variant="metadata" color="muted" className="text-center">
            Where-to-watch data by JustWatch.
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
