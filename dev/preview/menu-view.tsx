import type { MenuAction, MenuComponentProps } from "@expo/ui/community/menu";
import { clamp, findKey } from "es-toolkit";
import type { CSSProperties, MouseEvent, ReactNode } from "react";
import { View } from "react-native";

import { MENU_SYMBOLS } from "@/components/ui/menu-symbols";

import { closeModal, Modal, openModal } from "./modal";
import { SvgIcon } from "./svg-icon";

const MENU_WIDTH = 250;
const SCREEN_MARGIN = 16;
const TRIGGER_GAP = 8;
const VERTICAL_MARGIN = 60;

/** Opens toward the larger free area, with the right edges of menu and trigger aligned. */
function getMenuPosition(trigger: DOMRect): CSSProperties {
  const left = clamp(
    trigger.right - MENU_WIDTH,
    SCREEN_MARGIN,
    innerWidth - MENU_WIDTH - SCREEN_MARGIN,
  );
  const spaceBelow = innerHeight - trigger.bottom;
  const size = {
    width: MENU_WIDTH,
    maxHeight: Math.max(spaceBelow, trigger.top) - VERTICAL_MARGIN,
  };
  return spaceBelow >= trigger.top
    ? { ...size, left, top: trigger.bottom + TRIGGER_GAP }
    : { ...size, left, bottom: innerHeight - trigger.top + TRIGGER_GAP };
}

function hasState(action: MenuAction): boolean {
  return action.state !== undefined || (action.subactions ?? []).some(hasState);
}

interface MenuItemsProps {
  actions: MenuAction[];
  hasCheckColumn: boolean;
  onSelect: (action: MenuAction) => void;
}

function MenuItems({ actions, hasCheckColumn, onSelect }: MenuItemsProps): ReactNode {
  return actions.map((action) => {
    const key = action.id ?? action.title;
    if (action.subactions) {
      return (
        <div key={key} role="group">
          <MenuItems
            actions={action.subactions}
            hasCheckColumn={hasCheckColumn}
            onSelect={onSelect}
          />
        </div>
      );
    }

    const iconName = findKey(MENU_SYMBOLS, (symbolName) => symbolName === action.image);
    return (
      <button
        key={key}
        role="menuitem"
        aria-current={action.state === "on"}
        data-destructive={action.attributes?.destructive}
        onClick={() => onSelect(action)}
      >
        {hasCheckColumn && (
          <span className="menu-check">
            {action.state === "on" && <SvgIcon name="check" size={18} />}
          </span>
        )}
        {iconName && <SvgIcon name={iconName} />}
        {action.title}
      </button>
    );
  });
}

/** Implements the props of the native `MenuView` that the app uses. */
export function MenuView({ actions, onPressAction, children }: MenuComponentProps): ReactNode {
  function selectAction(action: MenuAction): void {
    closeModal();
    onPressAction?.({ nativeEvent: { event: action.id ?? action.title } });
  }

  function openMenu(event: MouseEvent): void {
    event.preventDefault();
    event.stopPropagation();
    openModal(
      <Modal
        className="modal menu"
        role="menu"
        closedby="any"
        style={getMenuPosition(event.currentTarget.getBoundingClientRect())}
      >
        <MenuItems
          actions={actions}
          hasCheckColumn={actions.some(hasState)}
          onSelect={selectAction}
        />
      </Modal>,
    );
  }

  return (
    <View>
      <div className="menu-trigger" onClickCapture={openMenu}>
        {children}
      </div>
    </View>
  );
}
