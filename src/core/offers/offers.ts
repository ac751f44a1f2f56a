import { z } from "zod";

export const providerSchema = z.object({
  id: z.number(),
  name: z.string(),
  logoPath: z.string().nullable(),
});
export type Provider = z.infer<typeof providerSchema>;

/** Where one title can be watched in one region. TMDB gives a single `link` for all providers. */
export interface Offers {
  link: string;
  stream: Provider[];
  rent: Provider[];
  buy: Provider[];
}
