export interface Provider {
  id: number;
  name: string;
  logoPath: string | null;
}

/** Where one title can be watched in one region. TMDB gives a single `link` for all providers. */
export interface Offers {
  link: string;
  stream: Provider[];
  rent: Provider[];
  buy: Provider[];
}
