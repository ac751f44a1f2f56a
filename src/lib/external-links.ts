import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";

import type { TitleSnapshot } from "@/core/titles/title";

import { showToast } from "./toasts";

export function openInAppBrowser(url: string): void {
  openBrowserAsync(url).catch(() => showToast("Couldn’t open the link", "error"));
}

/** Shares the title's TMDB page, which opens for people without the app too. */
export function shareTitle({ mediaType, tmdbId, title }: TitleSnapshot): void {
  const message = `${title}\nhttps://www.themoviedb.org/${mediaType}/${tmdbId}`;
  Share.share({ message }).catch(() => showToast("Couldn’t share this title", "error"));
}
