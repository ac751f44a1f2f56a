/* In a browser, NativeTabs renders a row of text at the top. These rules make it iOS's tab bar. */
[role="tablist"][aria-label="Main"] {
  top: auto;
  bottom: 21px;
  width: min(100vw - 42px, 400px);
  max-width: none;
  height: 62px;
  padding: 4px;
  border-radius: 31px;
  background: #2a2724d9;
  backdrop-filter: blur(20px);
  box-shadow: var(--glass-shadow);

  & > [role="tab"] {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 1px;
    padding: 0;
    border-radius: 27px;
    color: var(--color-foreground);
    transition: background-color 150ms;
  }

  & > [role="tab"][data-state="active"] {
    background: #ffffff1a;
    color: var(--color-accent);
  }

  & > [role="tab"]::before {
    content: "";
    width: 26px;
    height: 26px;
    background: currentColor;
    mask: var(--tab-icon);
  }

  & > [role="tab"] > span {
    color: inherit;
    font: 500 10px/13px var(--font-sans);
  }
}

[role="tabpanel"] {
  --bottom-inset: 83px;
  outline: none;
}
