import { getOfferGroups } from "./offer-groups";
import type { Offers } from "./offers";

const NETFLIX = { id: 8, name: "Netflix", logoPath: null };
const MUBI = { id: 11, name: "MUBI", logoPath: null };
const NO_OFFERS: Offers = { link: "https://example.test", stream: [], rent: [], buy: [] };

test("a group without providers is omitted", () => {
  const groups = getOfferGroups({ ...NO_OFFERS, stream: [NETFLIX], buy: [MUBI] }, []);
  expect(groups.map(({ type }) => type)).toEqual(["stream", "buy"]);
});

test("the user's own services come first", () => {
  const groups = getOfferGroups({ ...NO_OFFERS, stream: [NETFLIX, MUBI] }, [MUBI.id]);
  expect(groups).toEqual([{ type: "stream", providers: [MUBI, NETFLIX] }]);
});
