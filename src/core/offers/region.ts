export interface Region {
  /** ISO 3166-1 alpha-2 country code. */
  code: string;
  name: string;
}
