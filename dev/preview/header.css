:root {
  --large-title-height: 52px;
}

.header {
  position: relative;
  padding-top: var(--safe-area-top);
  color: var(--color-foreground);
  pointer-events: none;
}

.header-background {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.header-bar {
  position: relative;
  display: grid;
  grid-template-columns: minmax(max-content, 1fr) minmax(0, auto) minmax(max-content, 1fr);
  grid-template-rows: 44px;
  align-items: center;
  gap: 12px;
  padding: 0 16px 10px;
}

.header-capsule {
  display: flex;
  justify-self: start;
  border-radius: 22px;
  background: #ffffff1a;
  backdrop-filter: blur(16px) brightness(0.6);
  box-shadow: var(--glass-edge);
  pointer-events: auto;
}

.header-right {
  display: flex;
  justify-content: end;
  gap: 8px;
}

.header-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 22px;
  cursor: pointer;
}

.header-button:active {
  opacity: 0.6;
}

.header-title {
  display: flex;
  flex-direction: column;
}

.header h1 {
  overflow: hidden;
  font-family: var(--font-serif);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.header-title > h1 {
  font-size: 20px;
}

.header-large-title {
  height: var(--large-title-height);
  padding: 0 16px;
  font-size: 34px;
  line-height: 42px;
}

.search-bar {
  display: flex;
  gap: 10px;
  padding: 0 16px 8px;
  pointer-events: auto;
}

.integrated-search-bar {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: start;
  gap: 10px;
  padding: 0 16px;
  background: var(--color-background);
  pointer-events: auto;
}

.search-field {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  height: 44px;
  padding-left: 14px;
  border-radius: 22px;
  background: #ffffff1a;
  color: var(--color-muted);
}

.search-field input {
  flex: 1;
  width: 0;
  height: 100%;
  outline: none;
  color: var(--color-foreground);
  caret-color: var(--color-accent);
  font: 17px var(--font-sans);
}

.search-field input::placeholder {
  color: var(--color-muted);
}

.search-field input::-webkit-search-cancel-button {
  display: none;
}

/*
 * As on iOS, the large title takes its height from the top inset of the screen's scroll view and
 * collapses with it. Without scroll-driven animations, it stays in the flow.
 */
@supports (timeline-scope: --screen) {
  /* The screen. Descendant selectors on `:has` would restyle every row while a list scrolls. */
  div:has(> div > [data-large-title="true"]) {
    --top-inset: var(--large-title-height);
    timeline-scope: --screen;
  }

  .header[data-large-title="true"] {
    & .header-title,
    & .header-large-title,
    & .search-bar {
      animation-timing-function: linear;
      animation-fill-mode: both;
      animation-timeline: --screen;
      animation-range: 0 var(--large-title-height);
    }

    & .header-title {
      opacity: 0;
      animation-name: show-title;
    }

    & .header-large-title {
      margin-bottom: calc(-1 * var(--large-title-height));
      animation-name: hide-large-title;
    }

    & .search-bar {
      transform: translateY(var(--large-title-height));
      animation-name: raise-search-bar;
    }
  }
}

@keyframes show-title {
  60% {
    opacity: 0;
  }
  100% {
    opacity: 1;
  }
}

@keyframes hide-large-title {
  60% {
    opacity: 0;
  }
  100% {
    opacity: 0;
    transform: translateY(-100%);
  }
}

@keyframes raise-search-bar {
  100% {
    transform: none;
  }
}
