import { type ReactNode, useImperativeHandle, useRef, useState } from "react";
import type { NativeSyntheticEvent, TextInputFocusEventData } from "react-native";
import type { SearchBarProps } from "react-native-screens";

import { SvgIcon } from "./svg-icon";

type SearchBarEvent = NativeSyntheticEvent<TextInputFocusEventData>;

function createSearchBarEvent(text: string): SearchBarEvent {
  // oxlint-disable-next-line typescript/consistent-type-assertions -- A browser has no native event target, and handlers read only `nativeEvent.text`.
  return { nativeEvent: { text } } as SearchBarEvent;
}

export function SearchBar({
  ref,
  placeholder = "Search",
  placement,
  onChangeText,
  onCancelButtonPress,
}: SearchBarProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState("");
  const [isActive, setIsActive] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText?.(createSearchBarEvent(nextText));
  }

  function clearText(): void {
    changeText("");
    inputRef.current?.focus();
  }

  function cancelSearch(): void {
    changeText("");
    setIsActive(false);
    onCancelButtonPress?.(createSearchBarEvent(""));
  }

  // As on iOS, the `setText` and `clearText` commands do not call `onChangeText`.
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
    setText,
    clearText: () => setText(""),
    toggleCancelButton: setIsActive,
    cancelSearch,
  }));

  const isIntegrated = placement === "integratedButton";
  if (isIntegrated && !isActive) {
    return (
      <div className="header-capsule">
        <button
          className="header-button"
          aria-label={placeholder}
          onClick={() => setIsActive(true)}
        >
          <SvgIcon name="search" size={22} />
        </button>
      </div>
    );
  }

  return (
    <form
      className={isIntegrated ? "integrated-search-bar" : "search-bar"}
      onSubmit={(event) => {
        event.preventDefault();
        inputRef.current?.blur();
      }}
    >
      <div className="search-field">
        <SvgIcon name="search" />
        <input
          ref={inputRef}
          type="search"
          autoFocus={isIntegrated}
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          spellCheck={false}
          onFocus={() => setIsActive(true)}
          onChange={(event) => changeText(event.target.value)}
        />
        {text !== "" && (
          <button
            type="button"
            className="header-button"
            aria-label="Clear text"
            onClick={clearText}
          >
            <SvgIcon name="cancel" size={18} />
          </button>
        )}
      </div>
      {isActive && (
        <div className="header-capsule">
          <button
            type="button"
            className="header-button"
            aria-label="Cancel search"
            onClick={cancelSearch}
          >
            <SvgIcon name="close" size={22} />
          </button>
        </div>
      )}
    </form>
  );
}
