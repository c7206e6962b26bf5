const MAX_CLICK_DISTANCE = 10;

/** On a phone, a swipe is not also a tap. A browser clicks at the end of a mouse drag. */
export function suppressClickAfterDrag(): void {
  let pointerDownX = 0;

  function handleClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distance = Math.abs(event.clientX - pointerDownX);
    if (isFromPointer && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  document.addEventListener("mousedown", (event) => (pointerDownX = event.clientX), true);
  document.addEventListener("click", handleClick, true);
}
