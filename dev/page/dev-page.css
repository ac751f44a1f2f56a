.dev-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: auto;
  padding: 20px;
  background: radial-gradient(ellipse at 62% 0, #2e1f12, #0c0a08 70%);
  color: var(--color-foreground);
  font: 13px/18px var(--font-sans);

  & aside {
    display: grid;
    gap: 10px;
    width: 340px;
  }

  & hgroup {
    padding: 0 2px 6px;
  }

  & hgroup a {
    color: var(--color-accent);
  }

  & h1 {
    font: 34px/44px var(--font-serif);
  }

  & h2 {
    flex: 1;
    font: 17px/22px var(--font-serif);
  }

  & p {
    color: var(--color-muted);
  }

  & :is(button, label, input, select) {
    cursor: pointer;
  }
}

.dev-card {
  display: grid;
  gap: 10px;
  padding: 12px 14px 14px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-card);

  & header {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  & svg {
    color: var(--color-accent);
  }
}

.dev-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.dev-button,
.dev-row select {
  flex: auto;
  padding: 9px 10px;
  border-radius: 10px;
  background: var(--color-overlay);
  font-weight: 500;
}

.dev-row select {
  border-right: 8px solid transparent;
}

.dev-button {
  text-align: center;

  &[data-variant="primary"] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  &[data-variant="destructive"] {
    color: var(--color-destructive);
  }
}

.dev-chip {
  padding: 6px 14px;
  border-radius: 15px;
  background: var(--color-overlay);

  &[aria-pressed="true"] {
    background: var(--color-foreground);
    color: var(--color-on-accent);
  }
}

:is(.dev-button, .dev-chip):hover {
  filter: brightness(1.15);
}

.dev-toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  color: var(--color-secondary);

  & input {
    width: 38px;
    height: 22px;
    padding: 2px;
    border-radius: 11px;
    background: #ffffff2e;
    appearance: none;
  }

  & input::before {
    content: "";
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 9px;
    background: white;
    transition: translate 150ms;
  }

  & input:checked {
    background: var(--color-accent);
  }

  & input:checked::before {
    translate: 16px;
  }
}

.phone footer {
  position: relative;
  display: flex;
  padding: 14px 12px 0;
}

.phone-bezel {
  position: relative;
  padding: 12px;
  border-radius: 66px;
  background: black;
  box-shadow:
    inset 0 0 0 1.5px #6b6259,
    inset 0 0 0 4px #2e2925,
    inset 0 0 0 12px #0d0b0a,
    0 30px 80px #000000b3;
  transform-origin: 0 0;

  & iframe {
    width: 100%;
    height: 100%;
    border-radius: 54px;
  }

  /* The Dynamic Island. */
  &::after {
    content: "";
    position: absolute;
    top: 23px;
    left: calc(50% - 62px);
    width: 124px;
    height: 36px;
    border-radius: 18px;
    background: black;
    box-shadow: 0 0 0 1px var(--color-border);
  }
}
