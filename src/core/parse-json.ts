/** Returns undefined if `json` is malformed, so that schema validation reports it as invalid. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
