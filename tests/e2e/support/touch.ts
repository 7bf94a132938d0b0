import type { CDPSession, Locator, Page } from '@playwright/test';
import { delay } from 'es-toolkit';

export interface ScreenPoint {
  x: number;
  y: number;
}

export type TouchTarget = Locator | ScreenPoint;

export interface ActiveTouch {
  moveTo(target: TouchTarget): Promise<void>;
  moveBy(offset: ScreenPoint): Promise<void>;
  /** Sends events at a touchscreen's rate, without waiting for the page to handle each. */
  sweepBy(offset: ScreenPoint, durationMs: number): Promise<void>;
  release(): Promise<void>;
}

const MOVE_STEP_COUNT = 10;
const TOUCH_SAMPLE_INTERVAL_MS = 8;
const LONG_PRESS_DURATION_MS = 800;
const STABLE_FRAME_COUNT = 5;

/** Waits until `target` has stopped moving, then returns its centre. */
export async function getCenter(target: TouchTarget): Promise<ScreenPoint> {
  if ('x' in target) return target;
  return target.evaluate(async (element, requiredFrameCount) => {
    let center = { x: NaN, y: NaN };
    for (let frameCount = 0; frameCount < requiredFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      const { x, y, width, height } = element.getBoundingClientRect();
      const nextCenter = { x: x + width / 2, y: y + height / 2 };
      if (nextCenter.x !== center.x || nextCenter.y !== center.y) frameCount = 0;
      center = nextCenter;
    }
    return center;
  }, STABLE_FRAME_COUNT);
}

async function dispatchTouch(
  session: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  touchPoints: ScreenPoint[] = [],
): Promise<void> {
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Touches `target` until `release`, while other fingers rest on `stationaryPoints`. */
export async function startTouch(
  page: Page,
  target: TouchTarget,
  stationaryPoints: ScreenPoint[] = [],
): Promise<ActiveTouch> {
  const session = await page.context().newCDPSession(page);
  let position = await getCenter(target);
  await dispatchTouch(session, 'touchStart', [position, ...stationaryPoints]);

  async function moveBy(offset: ScreenPoint): Promise<void> {
    const start = position;
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      position = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
      await dispatchTouch(session, 'touchMove', [position, ...stationaryPoints]);
    }
  }

  return {
    moveBy,
    async moveTo(nextTarget) {
      const end = await getCenter(nextTarget);
      await moveBy({ x: end.x - position.x, y: end.y - position.y });
    },
    async sweepBy(offset, durationMs) {
      const stepCount = Math.ceil(durationMs / TOUCH_SAMPLE_INTERVAL_MS);
      for (let step = 0; step < stepCount; step += 1) {
        position = { x: position.x + offset.x / stepCount, y: position.y + offset.y / stepCount };
        void dispatchTouch(session, 'touchMove', [position, ...stationaryPoints]);
        await delay(TOUCH_SAMPLE_INTERVAL_MS);
      }
    },
    release: () => dispatchTouch(session, 'touchEnd'),
  };
}

export async function dragTo(page: Page, source: TouchTarget, target: TouchTarget): Promise<void> {
  const end = await getCenter(target);
  const touch = await startTouch(page, source);
  await touch.moveTo(end);
  await touch.release();
}

export async function longPress(page: Page, target: TouchTarget): Promise<void> {
  const touch = await startTouch(page, target);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.release();
}

export async function doubleTap(page: Page, target: TouchTarget): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const point = await getCenter(target);
  // The events are sent without waiting, so a slow renderer cannot separate the taps.
  await Promise.all([
    dispatchTouch(session, 'touchStart', [point]),
    dispatchTouch(session, 'touchEnd'),
    dispatchTouch(session, 'touchStart', [point]),
    dispatchTouch(session, 'touchEnd'),
  ]);
}

/** Moves two fingers, above and below `target`, from `startDistance` to `endDistance` apart. */
export async function pinch(
  page: Page,
  target: TouchTarget,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getCenter(target);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const distance = startDistance + ((endDistance - startDistance) * step) / MOVE_STEP_COUNT;
    await dispatchTouch(session, step === 0 ? 'touchStart' : 'touchMove', [
      { x, y: y - distance / 2 },
      { x, y: y + distance / 2 },
    ]);
  }
  await dispatchTouch(session, 'touchEnd');
}
