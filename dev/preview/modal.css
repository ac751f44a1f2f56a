.modal {
  outline: none;
  background: var(--glass-fill);
  backdrop-filter: blur(24px);
  box-shadow: var(--glass-shadow);
  color: var(--color-foreground);
  font: 17px/22px var(--font-sans);
  overflow-wrap: anywhere;
  animation: open-modal 160ms ease-out;

  & button {
    cursor: pointer;
  }

  & [data-destructive="true"] {
    color: var(--color-destructive);
  }
}

@keyframes open-modal {
  0% {
    opacity: 0;
    transform: scale(0.94);
  }
}

.menu-trigger {
  display: flex;
  flex-direction: column;
  cursor: pointer;
}

.menu {
  inset: auto;
  padding: 8px;
  border-radius: 26px;

  &::backdrop {
    background: transparent;
  }

  & [role="menuitem"] {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    padding: 11px 12px;
    border-radius: 18px;
    outline: none;
    text-align: left;
  }

  & [role="menuitem"]:is(:hover, :focus-visible) {
    background: #ffffff14;
  }

  & svg {
    flex: none;
  }

  & [role="group"] + [role="group"]::before,
  & [role="menuitem"] + [role="group"]::before,
  & [role="group"]:has(+ [role="menuitem"])::after {
    content: "";
    display: block;
    margin: 6px 12px;
    border-top: 1px solid var(--color-separator);
  }
}

.menu-check {
  flex: none;
  width: 16px;
}

.alert {
  width: 300px;
  margin: auto;
  padding: 22px 14px 14px;
  border-radius: 34px;

  &::backdrop {
    background: #00000066;
  }

  & h2 {
    padding: 0 10px;
    font-weight: 700;
  }

  & p {
    padding: 6px 10px 0;
    color: var(--color-secondary);
    font-size: 15px;
    line-height: 20px;
    white-space: pre-line;
  }
}

.alert-buttons {
  display: grid;
  gap: 8px;
  margin-top: 20px;

  &[data-row="true"] {
    grid-template-columns: 1fr 1fr;
  }

  & button {
    min-height: 48px;
    border-radius: 24px;
    background: #ffffff1a;
    font-weight: 500;
  }

  & button:active {
    opacity: 0.7;
  }

  & [data-preferred="true"] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
}
