import { attempt } from "es-toolkit";
import { z } from "zod";

import type { KeyValueStorage } from "@/core/key-value-storage";
import { parseJson } from "@/core/parse-json";

/**
 * Stores one value per show that is computed from its marks and episodes, so that lists read
 * neither. `removeDerivedShowValues` removes the value when they change. A value keeps its identity
 * for as long as its JSON is unchanged.
 */
export class ShowValueCache<Value> {
  private readonly parsedValues = new Map<number, { json: string; value: Value }>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getKey: (tmdbId: number) => string,
    private readonly schema: z.ZodType<Value, Value>,
  ) {}

  /** Returns null if the value is absent or invalid. */
  getValue(tmdbId: number): Value | null {
    const json = this.storage.getString(this.getKey(tmdbId));
    if (json === undefined) return null;
    const parsed = this.parsedValues.get(tmdbId);
    if (parsed?.json === json) return parsed.value;

    const value = parseJson(json);
    if (!z.validate(this.schema, value)) return null;
    this.parsedValues.set(tmdbId, { json, value });
    return value;
  }

  /** Ignores a failing write, whose only cost is that the value is computed again. */
  setValue(tmdbId: number, value: Value): void {
    const json = JSON.stringify(value);
    this.parsedValues.set(tmdbId, { json, value });
    attempt(() => this.storage.set(this.getKey(tmdbId), json));
  }
}
