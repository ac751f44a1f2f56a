// Sends the events of native controls, which Testing Library cannot operate.
import { act, fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { AppState, type AppStateStatus, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import type { ReactTestInstance } from "react-test-renderer";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";

import { advanceTime } from "./clock";

type Predicate = (element: ReactTestInstance) => unknown;

/** Longer than the search debounce and the swipe animation. */
const SETTLE_DURATION_MS = 500;

function findHostElements(root: ReactTestInstance, predicate: Predicate): ReactTestInstance[] {
  return root.findAll((element) => typeof element.type === "string" && Boolean(predicate(element)));
}

function getHostElement(
  root: ReactTestInstance,
  description: string,
  predicate: Predicate,
): ReactTestInstance {
  const element = findHostElements(root, predicate).at(-1);
  if (!element) throw new Error(`Found no ${description}`);
  return element;
}

function getAncestor(
  element: ReactTestInstance,
  description: string,
  predicate: Predicate,
): ReactTestInstance {
  if (predicate(element)) return element;
  if (!element.parent) throw new Error(`The element is not inside a ${description}`);
  return getAncestor(element.parent, description, predicate);
}

function isTouchBlocked({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  return (
    StyleSheet.flatten(parent.props.style)?.pointerEvents === "box-only" || isTouchBlocked(parent)
  );
}

/** Waits for a `DoubleTapGuard` first, as a deliberate tap would. */
export async function pressElement(element: ReactTestInstance): Promise<void> {
  if (isTouchBlocked(element)) await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole("button", { name }));
}

export async function navigateTo(href: Href): Promise<void> {
  act(() => router.navigate(href));
  await advanceTime();
}

export async function goBack(): Promise<void> {
  act(() => router.back());
  await advanceTime();
}

export async function selectTab(title: "Home" | "Library" | "Search" | "Settings"): Promise<void> {
  const tab = getHostElement(
    screen.UNSAFE_root,
    `tab "${title}"`,
    ({ props }) => props.screenKey && props.title === title,
  );
  const tabBar = getAncestor(tab, "tab bar", ({ props }) => props.onTabSelected);
  const nativeEvent = {
    selectedScreenKey: tab.props.screenKey,
    provenance: 1,
    actionOrigin: "user",
  };
  act(() => void tabBar.props.onTabSelected({ nativeEvent }));
  await advanceTime();
}

/** Replaces the text of the visible header's search bar, then advances the clock by `waitMs`. */
export async function typeInSearchBar(text: string, waitMs = SETTLE_DURATION_MS): Promise<void> {
  const searchBar = getHostElement(
    screen.UNSAFE_root,
    "search bar",
    (element) => String(element.type) === "RNSSearchBar" && !isHiddenFromAccessibility(element),
  );
  fireEvent(searchBar, "changeText", { nativeEvent: { text } });
  await advanceTime(waitMs);
}

function getMenuActions(menuLabel: string | RegExp): ReactTestInstance[] {
  const menu = getAncestor(
    screen.getByLabelText(menuLabel),
    "menu",
    ({ props }) => props.onPressAction,
  );
  return findHostElements(menu, ({ props }) => props.onButtonPress ?? props.onIsOnChange);
}

/** `menuLabel` is the accessibility label of the menu's trigger. */
export function getMenuActionTitles(menuLabel: string | RegExp): string[] {
  return getMenuActions(menuLabel).map(({ props }) => props.label);
}

export async function chooseMenuAction(menuLabel: string | RegExp, title: string): Promise<void> {
  const action = getMenuActions(menuLabel).find(({ props }) => props.label === title);
  if (!action) {
    throw new Error(`No action "${title}" among: ${getMenuActionTitles(menuLabel).join(", ")}`);
  }
  if (action.props.onButtonPress) fireEvent(action, "buttonPress");
  else fireEvent(action, "isOnChange", { nativeEvent: { isOn: !action.props.isOn } });
  await advanceTime();
}

/** Swipes the row that contains `element` to the left, which reveals its actions. */
export async function swipeRow(element: ReactTestInstance): Promise<void> {
  const row = getAncestor(
    element,
    "swipeable row",
    ({ props }) => props.gesture?.handlerName === "PanGestureHandler",
  );
  // The mocked `measure` puts the actions at x = 0, so the row's width becomes their width.
  fireEvent(element, "layout", { nativeEvent: { layout: { width: 176 } } });
  act(() =>
    fireGestureHandler(row.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -200 },
      { state: State.END, translationX: -200, velocityX: -500 },
    ]),
  );
  await advanceTime(SETTLE_DURATION_MS);
}

/** Moves the app to the background or the foreground. */
export async function setAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const subscribedCalls = calls.filter(
    (_call, index) => results[index]!.value.remove.mock.calls.length === 0,
  );
  act(() => subscribedCalls.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}
