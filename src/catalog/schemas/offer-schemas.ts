import { uniqBy } from "es-toolkit";
import { z } from "zod";

import type { Offers, Provider } from "@/core/offers/offers";

import { createListSchema, optionalTextSchema } from "./field-schemas";

export const providerRowSchema = z.object({
  provider_id: z.number(),
  provider_name: z.string(),
  logo_path: optionalTextSchema,
});

export function toProvider(row: z.infer<typeof providerRowSchema>): Provider {
  return { id: row.provider_id, name: row.provider_name.trim(), logoPath: row.logo_path };
}

const providersSchema = createListSchema(providerRowSchema.transform(toProvider)).default([]);

/** One region's offers, or null if they are absent or invalid. */
export const offersSchema = z
  .object({
    link: z.string().startsWith("https://"),
    flatrate: providersSchema,
    free: providersSchema,
    ads: providersSchema,
    rent: providersSchema,
    buy: providersSchema,
  })
  .transform(({ link, flatrate, free, ads, rent, buy }): Offers => ({
    link,
    stream: uniqBy([...flatrate, ...free, ...ads], (provider) => provider.id),
    rent,
    buy,
  }))
  .nullable()
  .catch(null);
