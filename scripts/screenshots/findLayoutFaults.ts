/** Runs in the page, so it must not refer to anything outside itself. */
export function findLayoutFaults(minTouchSize: number): string[] {
  const faults: string[] = [];
  const controlSelector =
    "button, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=menuitem]";

  for (const element of document.querySelectorAll<HTMLElement>(
    `[dir=auto], input, textarea, ${controlSelector}`,
  )) {
    if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) continue;
    const name = element.ariaLabel ?? element.textContent;
    const bounds = element.getBoundingClientRect();

    let isInHorizontalScroller = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      isInHorizontalScroller ||= getComputedStyle(parent).overflowX === "auto";
    }
    if (!isInHorizontalScroller && (bounds.left < -1 || bounds.right > window.innerWidth + 1)) {
      faults.push(`"${name}" overflows the window horizontally`);
    }

    if (!element.matches(controlSelector)) continue;
    if (!element.ariaLabel) faults.push(`control "${name}" has no accessibility label`);
    if (Math.min(bounds.width, bounds.height) < minTouchSize - 0.5) {
      faults.push(`control "${name}" measures ${bounds.width} × ${bounds.height}`);
    }
  }
  return faults;
}
