import type { ReactNode } from "react";

import { QuickAddCard } from "@/components/titles/quick-add-card";
import type { TitleSummary } from "@/core/titles/title";

import { useNotInterestedItem } from "./use-not-interested-item";

interface RecommendationCardProps {
  title: TitleSummary;
  caption?: string;
}

/** A poster card whose menus also offer "Not interested". */
export function RecommendationCard({ title, caption }: RecommendationCardProps): ReactNode {
  const notInterestedItem = useNotInterestedItem(title);
  return <QuickAddCard title={title} caption={caption} extraMenuItems={[notInterestedItem]} />;
}
