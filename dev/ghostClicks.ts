/** Gesture Handler marks the views that it listens on with this style. */
const GESTURE_SURFACE = '[style*="touch-action: none"]';
const CONTROL = '[tabindex], input, textarea';

/**
 * A browser follows a tap with a click on whatever is under the finger by then, such as the
 * backdrop of the sheet that a tap on the map has just opened. A phone sends no such click.
 */
export function preventGhostClicks(): void {
  document.addEventListener('touchend', (event) => {
    const { target, cancelable } = event;
    const receiver = target instanceof Element && target.closest(`${GESTURE_SURFACE}, ${CONTROL}`);
    if (cancelable && receiver && !receiver.matches(CONTROL)) event.preventDefault();
  });
}
