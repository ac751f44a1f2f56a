import { createDateParser } from "./dates";

const parseDate = createDateParser();

test.each([
  "2024-01-31",
  "2024/01/31",
  "31.01.2024",
  "31.01.24",
  "31/01/2024",
  "31/01/24",
  "1/31/2024",
  "31-01-2024",
  "31 Jan 2024",
  "31 January 2024",
  "31-Jan-24",
  "Jan 31, 2024",
  "Wed Jan 31 23:36:35 2024",
  "45322",
])("reads %s as 31 January 2024", (text) => {
  expect(parseDate(text)).toMatchObject({ date: "2024-01-31" });
});

test("reads a legacy IMDb date whose day is padded with a space", () => {
  expect(parseDate("Sat Apr  2 08:36:35 2011")).toMatchObject({ date: "2011-04-02" });
});

test.each([
  "2024-01-31T18:00:00.000Z",
  "2024-01-31 18:00:00",
  "2024-01-31 18:00:00 +0000 UTC",
  "2024-01-31T23:30:00+05:30",
  "2024-01-31T13:00:00-0500",
  "31/01/2024 18:00",
  "1/31/2024 6:00:00 PM",
  "45322.75",
])("reads %s as 18:00 UTC", (text) => {
  expect(parseDate(text)).toMatchObject({ time: Date.UTC(2024, 0, 31, 18) });
});

test("keeps a date without a time as a calendar date", () => {
  expect(parseDate("2024-01-31")).toMatchObject({ time: "2024-01-31" });
});

test("reports 01/02/2024 as ambiguous", () => {
  expect(parseDate("01/02/2024")).toEqual({ status: "ambiguous" });
});

test("reads 02/02/2024 without an order", () => {
  expect(parseDate("02/02/2024")).toMatchObject({ date: "2024-02-02" });
});

test.each(["1970-01-01T00:00:00.000Z", "0001-01-01 00:00:00"])("reads %s as unknown", (text) => {
  expect(parseDate(text)).toEqual({ status: "unknown" });
});

test.each(["2023-02-29", "2024-01", "2024-01-31 25:00", "yesterday"])("rejects %s", (text) => {
  expect(parseDate(text)).toEqual({ status: "invalid" });
});
