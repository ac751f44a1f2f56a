import type { ReactNode } from "react";

import { PromptCard } from "./prompt-card";
import type { HomeFeed } from "./use-home-feed";

/** Leads to Tonight, or to Search while the library has nothing to pick from. */
export function HomePrompt({ feed }: { feed: HomeFeed }): ReactNode {
  return feed.isPersonalized ? (
    <PromptCard
      heading="What’s on tonight?"
      message="Three picks that fit your time and your services"
      titles={feed.watchlistItems}
      href="/tonight"
    />
  ) : (
    <PromptCard
      heading="Make it yours"
      message="Add a few titles you love to get picks of your own"
      titles={feed.trending.items}
      href="/search"
    />
  );
}
