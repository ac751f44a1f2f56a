import { useAtomValue, useStore } from "jotai";

import type { Timestamp } from "@/core/dates/calendar-date";
import { getStreamingAvailability } from "@/core/recommendations/my-services";
import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";
import { useOpenTitle } from "@/hooks/use-open-title";
import { openInAppBrowser } from "@/lib/external-links";
import { playSelectionHaptic } from "@/lib/haptics";
import type { TitlePreview } from "@/lib/title-preview";
import { actionToastAtom } from "@/lib/toasts";
import { settingsAtom } from "@/store/library-atoms";
import { hidePick, unhidePick } from "@/store/recommendations/not-tonight";

import { formatAvailability, formatPickReason, formatPickTiming } from "./pick-text";

export interface PickProps {
  pick: TonightCandidate;
  now: Timestamp;
}

interface PickPresentation {
  title: TitlePreview;
  timing: string;
  availability: string;
  reason: string;
  openDetail: () => void;
  /** Opens the page of offers, or Title Detail while its link is unknown. */
  openOffers: () => void;
  hideForOneDay: () => void;
}

/** Returns the text and actions that the large card and the rows share. */
export function usePick({ pick, now }: PickProps): PickPresentation {
  const { item, metadata } = pick;
  const store = useStore();
  const settings = useAtomValue(settingsAtom);
  const openTitle = useOpenTitle();
  const availability = getStreamingAvailability(metadata, settings);
  const offersLink = availability.kind === "unknown" ? null : metadata?.streaming?.link;
  const title = { ...item, backdropPath: metadata?.backdropPath };
  const openDetail = (): void => openTitle(title);

  function hideForOneDay(): void {
    playSelectionHaptic();
    hidePick(store, item.key);
    store.set(actionToastAtom, {
      message: `Hidden for a day: ${item.title}`,
      action: { label: "Undo", onPress: () => unhidePick(store, item.key) },
    });
  }

  return {
    title,
    timing: formatPickTiming(pick, now),
    availability: formatAvailability(availability),
    reason: formatPickReason(pick, now),
    openDetail,
    openOffers: offersLink ? () => openInAppBrowser(offersLink) : openDetail,
    hideForOneDay,
  };
}
