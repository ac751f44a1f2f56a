import { measureTextEm, type TextStyle } from "./drawing/text";
import { fitText } from "./text-layout";

const STYLE: TextStyle = { fontName: "serif", trackingEm: 0 };
const BOUNDS = { width: 500, height: 160, maxFontSize: 60 };

test("keeps a short title on one line at the maximum size", () => {
  expect(fitText("Her", STYLE, BOUNDS)).toEqual({ lines: ["Her"], fontSize: 60, height: 60 });
});

test("balances the lines of a wrapped title", () => {
  expect(fitText("The Lord of the Rings", STYLE, BOUNDS).lines).toEqual([
    "The Lord of",
    "the Rings",
  ]);
});

test("shrinks a word that is wider than the bounds", () => {
  const word = "Supercalifragilisticexpialidocious";

  const { fontSize } = fitText(word, STYLE, BOUNDS);

  expect(measureTextEm(word, STYLE) * fontSize).toBeLessThanOrEqual(500);
});

test("shrinks a title that is taller than the bounds", () => {
  const title = "The Assassination of Jesse James by the Coward Robert Ford";

  expect(fitText(title, STYLE, BOUNDS).height).toBeLessThanOrEqual(160);
});
