import { z } from "zod";

import { createRandom } from "../random";
import PALETTES from "./data/palettes.json";
import titleStyleRows from "./data/title-styles.json";
import { LETTERINGS } from "./poster-title";
import { SCENES } from "./scene-registry";

/** Creates a schema that accepts a key of `table` and outputs its value. */
function createLookupSchema<Value>(table: Record<string, Value>): z.ZodType<Value> {
  return z.string().transform((name, context) => {
    const value = table[name];
    if (value !== undefined) return value;
    context.addIssue(`"${name}" is not one of: ${Object.keys(table).join(", ")}`);
    return z.NEVER;
  });
}

const titleStyleSchema = z
  .tuple([createLookupSchema(SCENES), createLookupSchema(PALETTES), createLookupSchema(LETTERINGS)])
  .transform(([drawScene, palette, lettering]) => ({ drawScene, palette, lettering }));

type TitleStyle = z.output<typeof titleStyleSchema>;

const TITLE_STYLES = z.record(z.string(), titleStyleSchema).parse(titleStyleRows);

/** Returns the style listed for `titleKey` in title-styles.json, or one seeded by the key. */
export function getTitleStyle(titleKey: string): TitleStyle {
  const random = createRandom(`style:${titleKey}`);
  return (
    TITLE_STYLES[titleKey] ?? {
      drawScene: random.pickItem(Object.values(SCENES)),
      palette: random.pickItem(Object.values(PALETTES)),
      lettering: random.pickItem(Object.values(LETTERINGS)),
    }
  );
}
