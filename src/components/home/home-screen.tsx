import type { ReactNode } from "react";

import { ContinueWatchingSection } from "@/components/episodes/continue-watching-section";
import { NextReleasesSection } from "@/components/upcoming/next-releases-section";

import { CollectionsSection } from "./collections-section";
import { Hero } from "./hero";
import { HomePrompt } from "./home-prompt";
import { HomeScrollView } from "./home-scroll-view";
import { TopPicksSection } from "./top-picks-section";
import { TrendingSection } from "./trending-section";
import { useHomeFeed } from "./use-home-feed";

export function HomeScreen(): ReactNode {
  const feed = useHomeFeed();
  return (
    <HomeScrollView
      renderHeader={(scrollOffset) => <Hero feed={feed} scrollOffset={scrollOffset} />}
      onRefresh={feed.refresh}
    >
      <ContinueWatchingSection />
      <HomePrompt feed={feed} />
      <NextReleasesSection />
      <TopPicksSection topPicks={feed.topPicks} />
      <TrendingSection trending={feed.trending} mediaType="movie" />
      <TrendingSection trending={feed.trending} mediaType="tv" />
      <CollectionsSection collections={feed.collections} />
    </HomeScrollView>
  );
}
