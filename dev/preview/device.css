:root {
  --safe-area-top: 59px;
  --safe-area-bottom: 34px;
  --glass-fill: #2e2925e0;
  --glass-edge: inset 0 0 0 0.5px #ffffff30;
  --glass-shadow: var(--glass-edge), 0 12px 40px #00000099;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

/* Subpixel glyph positions, as on iOS. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*="safe-area-inset-top"] {
  padding: var(--safe-area-top) 0 var(--safe-area-bottom) !important;
}

/*
 * The content insets that iOS gives a vertical scroll view. "1rnoaur" is react-native-web's class
 * name hash for `overflow-y: auto`, which the wrapper of a RefreshControl has too.
 */
[class*="1rnoaur"]:not(:has(> [class*="1rnoaur"])) {
  scroll-timeline: --screen;

  &::before {
    content: "";
    flex: 0 0 var(--top-inset, 0px);
  }

  &::after {
    content: "";
    flex: 0 0 var(--bottom-inset, 0px);
  }
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 20;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--safe-area-top);
  padding: 0 30px 0 52px;
  color: white;
  font: 700 16px var(--font-sans);
  pointer-events: none;
}

/* react-native-web draws a Material switch, as a track, a thumb and a hidden input. */
div:has(> [role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

div:has(+ div + [role="switch"]) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(+ [role="switch"]) {
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background-color: white !important;
}

div:has(+ [role="switch"]:checked) {
  margin-left: -29px !important;
}

.toast {
  inset-inline: 0;
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content !important;
  max-width: calc(100vw - 32px);
  min-height: 50px;
  margin-inline: auto;
  padding: 7px 24px 7px 18px;
  border-radius: 25px;
  background: var(--glass-fill);
  backdrop-filter: blur(20px);
  box-shadow: var(--glass-shadow);
  color: var(--color-foreground);
  font: 500 14px/18px var(--font-sans);
}

.toast [data-description] {
  color: var(--color-muted);
}

.toaster {
  left: 0 !important;
  width: 100% !important;
  transform: none !important;
}

/*
 * As on iOS, a covered screen and an unselected tab keep their layout. With `display: none`,
 * FlashList measures rows of height 0 and mounts every one of them.
 */
[aria-hidden="true"][style*="display: none"],
[role="tabpanel"][data-state="inactive"] {
  display: flex !important;
  position: absolute;
  inset: 0;
  z-index: -1;
  visibility: hidden;
}
