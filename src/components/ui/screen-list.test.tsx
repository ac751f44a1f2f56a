import { render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ScreenList } from "./screen-list";

function createList(names: string[]): ReactElement {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ScreenList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
    </SafeAreaInsetsContext>
  );
}

test("a late layout event of a removed row is ignored", () => {
  jest.useFakeTimers();
  render(createList(["first", "second"]));
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => props.index === 1)!.props;
  screen.rerender(createList(["first"]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 393, height: 60 } } })).not.toThrow();
});
