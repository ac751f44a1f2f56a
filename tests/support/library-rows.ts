import { sortBy } from "es-toolkit";
import { screen, within } from "expo-router/testing-library";
import type { ReactTestInstance } from "react-test-renderer";

function getListIndex(element: ReactTestInstance): number {
  return element.props.index ?? getListIndex(element.parent!);
}

/** Returns the titles of the mounted rows in display order, which recycling makes differ from tree order. */
export function getLibraryTitles(): string[] {
  const rows = screen.queryAllByRole("button").filter(({ props }) => props.accessibilityActions);
  return sortBy(rows, [getListIndex]).map(
    (row) => within(row).getAllByText(/./)[0]!.props.children,
  );
}
