import "./header.css";
import type { NativeStackHeaderProps } from "expo-router";
import type { ReactNode } from "react";

import { SearchBar } from "./search-bar";
import { SvgIcon } from "./svg-icon";

function Header({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
  const { title = "", headerTitle, headerSearchBarOptions } = options;
  const hasLargeTitle = options.headerLargeTitleEnabled === true;
  const canGoBack = back !== undefined;
  const searchBar = headerSearchBarOptions && <SearchBar {...headerSearchBarOptions} />;
  const isSearchIntegrated = headerSearchBarOptions?.placement === "integratedButton";

  return (
    <header className="header" data-large-title={hasLargeTitle}>
      <div className="header-background">{options.headerBackground?.()}</div>
      <div className="header-bar">
        <div className="header-capsule">
          {canGoBack && (
            <button className="header-button" aria-label="Back" onClick={() => navigation.goBack()}>
              <SvgIcon name="arrow_back_ios_new" />
            </button>
          )}
        </div>
        <div className="header-title" aria-hidden={hasLargeTitle}>
          {typeof headerTitle === "function" ? (
            headerTitle({ children: title })
          ) : (
            <h1>{headerTitle ?? title}</h1>
          )}
        </div>
        <div className="header-right">
          <div className="header-capsule">{options.headerRight?.({ canGoBack })}</div>
          {isSearchIntegrated && searchBar}
        </div>
      </div>
      {hasLargeTitle && <h1 className="header-large-title">{title}</h1>}
      {!isSearchIntegrated && searchBar}
    </header>
  );
}

export function renderHeader(props: NativeStackHeaderProps): ReactNode {
  return <Header {...props} />;
}
