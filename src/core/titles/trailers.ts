export interface Video {
  name: string;
  site: "YouTube" | "Vimeo";
  key: string;
  /** TMDB's category, such as "Trailer" or "Featurette". */
  type: string;
  isOfficial: boolean;
}

/** In order of preference. */
const TRAILER_TYPES = ["Trailer", "Teaser"];

const VIDEO_URL_PREFIXES: Record<Video["site"], string> = {
  YouTube: "https://www.youtube.com/watch?v=",
  Vimeo: "https://vimeo.com/",
};

/** Returns the trailers and teasers among `videos`, official ones first. */
export function selectTrailers(videos: readonly Video[]): Video[] {
  return videos
    .filter((video) => TRAILER_TYPES.includes(video.type))
    .sort(
      (left, right) =>
        Number(right.isOfficial) - Number(left.isOfficial) ||
        TRAILER_TYPES.indexOf(left.type) - TRAILER_TYPES.indexOf(right.type),
    );
}

export function getVideoUrl({ site, key }: Video): string {
  return VIDEO_URL_PREFIXES[site] + encodeURIComponent(key);
}
