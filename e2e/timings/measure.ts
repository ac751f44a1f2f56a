import type { Locator, Page } from "@playwright/test";

const SCROLL_FRAME_COUNT = 240;
const SCROLL_POINTS_PER_FRAME = 40;
/** Longer than a press animation and the double-tap interval. */
const SETTLE_DURATION_MS = 600;

/** Returns the milliseconds from pressing `target` until an element matching `selector` is laid out. */
export async function measurePress(target: Locator, selector: string): Promise<number> {
  await target.page().waitForTimeout(SETTLE_DURATION_MS);
  return target.evaluate(
    (element, expectedSelector) =>
      new Promise<number>((resolve) => {
        const startTime = performance.now();
        const observer = new MutationObserver(() => {
          const matches = [...document.querySelectorAll(expectedSelector)];
          if (!matches.some((match) => match.getBoundingClientRect().height > 0)) return;
          observer.disconnect();
          resolve(performance.now() - startTime);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        // A tab responds to "mousedown", and a pressable to "click".
        const eventType = element.role === "tab" ? "mousedown" : "click";
        element.dispatchEvent(new MouseEvent(eventType, { bubbles: true }));
      }),
    selector,
  );
}

/** Scrolls the visible list, and returns the duration of each frame in milliseconds. */
export async function measureScroll(page: Page): Promise<number[]> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return page.evaluate(
    async ({ frameCount, distance }) => {
      const list = document
        .elementsFromPoint(innerWidth / 2, innerHeight / 2)
        .find((element) => getComputedStyle(element).overflowY === "auto");
      if (!list) throw new Error("Found no scroll view at the centre of the window");
      list.scrollTop = 0;
      await new Promise(requestAnimationFrame);
      const durations: number[] = [];
      let previousTime = await new Promise(requestAnimationFrame);
      while (durations.length < frameCount) {
        list.scrollTop += distance;
        const time = await new Promise(requestAnimationFrame);
        durations.push(time - previousTime);
        previousTime = time;
      }
      if (list.scrollTop < frameCount * distance) {
        throw new Error(`The list ended at scrollTop ${list.scrollTop}`);
      }
      return durations;
    },
    { frameCount: SCROLL_FRAME_COUNT, distance: SCROLL_POINTS_PER_FRAME },
  );
}
