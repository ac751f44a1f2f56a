const numberFormat = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 title" or "1,200 titles". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "48m", "2h" or "1h 56m". */
export function formatRuntime(runtimeMinutes: number): string {
  const hours = Math.floor(runtimeMinutes / 60);
  const minutes = runtimeMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

export function formatAverageRating(averageRating: number): string {
  return averageRating.toFixed(1);
}

type OptionalPart = string | number | false | null | undefined;

/** Joins the truthy `parts` into one line of metadata: "2016 · 1h 56m". */
export function joinMetadata(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the truthy `parts` into one accessibility label: "Arrival, 2016, Movie". */
export function joinLabel(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(", ");
}
