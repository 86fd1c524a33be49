const MOVE_STEP_COUNT = 12;
/** Releasing in motion starts a fling, and Chromium suppresses the tap that stops a fling. */
const HOLD_BEFORE_RELEASE_MS = 150;

/** Moves one finger per path from its `from` point to its `to` point, with real touch events. */
export async function performTouch(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  await page.waitForTimeout(HOLD_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function swipeLeft(page, locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const centerY = y + height / 2;
  await performTouch(page, [
    { from: { x: x + width * 0.8, y: centerY }, to: { x: x + width * 0.2, y: centerY } },
  ]);
}
