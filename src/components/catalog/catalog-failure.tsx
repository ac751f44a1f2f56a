import type { ReactNode } from "react";

import { type CatalogErrorKind, getCatalogErrorKind } from "@/catalog/catalog-error";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { RetryButton } from "@/components/ui/retry-button";

const EXPLANATIONS: Record<CatalogErrorKind, { icon: IconName; message: string }> = {
  offline: {
    icon: "wifi_off",
    message: "You’re offline. This will load as soon as you reconnect.",
  },
  network: { icon: "wifi_off", message: "Check your connection and try again." },
  timeout: { icon: "wifi_off", message: "The catalog took too long to answer." },
  notFound: { icon: "link_off", message: "It’s no longer in the catalog." },
  unauthorized: { icon: "error", message: "The catalog refused this app’s access token." },
  rateLimited: { icon: "error", message: "The catalog is busy. Try again in a moment." },
  invalidResponse: { icon: "error", message: "The catalog sent an answer that we can’t read." },
  server: { icon: "error", message: "The catalog is having trouble right now." },
};

interface CatalogFailureProps {
  /** Names what failed: "Couldn’t load this title". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces a screen's content after its request failed. */
export function CatalogFailureState({ title, error, onRetry }: CatalogFailureProps): ReactNode {
  return (
    <EmptyState title={title} {...EXPLANATIONS[getCatalogErrorKind(error) ?? "server"]}>
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}

/** An inline retry, for a screen that still has other content. */
export function CatalogFailureNotice({ title, error, onRetry }: CatalogFailureProps): ReactNode {
  return (
    <Notice
      title={title}
      {...EXPLANATIONS[getCatalogErrorKind(error) ?? "server"]}
      action={{ label: "Try again", onPress: onRetry }}
      className="my-2"
    />
  );
}
