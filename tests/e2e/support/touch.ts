import type { Locator, Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

export type TouchTarget = Locator | ScreenPoint;

export interface ActiveTouch {
  moveTo(target: TouchTarget): Promise<void>;
  release(): Promise<void>;
}

const MOVE_STEP_COUNT = 10;
const LONG_PRESS_DURATION_MS = 800;

export async function getCenter(target: TouchTarget): Promise<ScreenPoint> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Starts a one-finger touch on `target` and keeps it active until `release`. */
export async function startTouch(page: Page, target: TouchTarget): Promise<ActiveTouch> {
  const session = await page.context().newCDPSession(page);
  let position = await getCenter(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  return {
    async moveTo(nextTarget) {
      const start = position;
      const end = await getCenter(nextTarget);
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        position = {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function dragTo(page: Page, source: TouchTarget, target: TouchTarget): Promise<void> {
  const touch = await startTouch(page, source);
  await touch.moveTo(target);
  await touch.release();
}

export async function longPress(page: Page, target: TouchTarget): Promise<void> {
  const touch = await startTouch(page, target);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.release();
}
