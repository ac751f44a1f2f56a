import { screen } from "expo-router/testing-library";

export function getHeadings(): string[] {
  return screen.getAllByRole("heading").map(({ props }) => props.children);
}
