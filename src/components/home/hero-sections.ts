import { formatReason } from "@/core/recommendations/reasons";
import type { Collection } from "@/core/titles/collection";
import { getTitleKey, type TitleSummary } from "@/core/titles/title";

import { canShowItems, type FeedList } from "./feed-list";
import type { HomeFeed } from "./use-home-feed";

const MAX_SLIDE_COUNT = 6;

export interface TitleSlide {
  kind: "recommendation" | "trending";
  key: string;
  subject: TitleSummary;
  /** The line above the title, which says why it is featured. */
  caption: string;
}

interface CollectionSlide {
  kind: "collection";
  key: string;
  subject: Collection;
}

export type HeroSlide = TitleSlide | CollectionSlide;

export interface HeroSection extends FeedList<HeroSlide> {
  label: string;
}

function createSection<Item>(
  label: string,
  list: FeedList<Item>,
  createSlide: (item: Item, index: number) => HeroSlide,
): HeroSection {
  return { ...list, label, items: list.items.slice(0, MAX_SLIDE_COUNT).map(createSlide) };
}

/** Omits a section that loaded without a slide, such as For you with an empty library. */
export function getHeroSections(feed: HomeFeed): HeroSection[] {
  return [
    createSection("For you", feed.forYou, ({ key, title, seedItem }) => ({
      kind: "recommendation",
      key,
      subject: title,
      caption: formatReason(seedItem),
    })),
    createSection("Trending", feed.trending, (title, index) => ({
      kind: "trending",
      key: getTitleKey(title),
      subject: title,
      caption: `No. ${index + 1} this week`,
    })),
    createSection("Collections", feed.collections, (collection) => ({
      kind: "collection",
      key: String(collection.collectionId),
      subject: collection,
    })),
  ].filter((section) => canShowItems(section) || section.error);
}
