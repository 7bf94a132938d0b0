import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TableCaption } from '@/components/tables/TableCaption';
import { readViewport } from '@/hooks/plan/canvasValues';
import { useRenderWindow } from '@/hooks/plan/useRenderWindow';
import { invertChange } from '@/lib/changes/invertChange';
import type { Point } from '@/lib/geometry/primitives';
import { deleteTable } from '@/lib/tables/tableEdits';
import { applyRemoteChange } from '@/tests/support/applyRemoteChange';
import { buildOneTablePlan, buildThreeTablePlan } from '@/tests/support/planFixtures';
import { renderApp } from '@/tests/support/renderApp';
import { findNonWorkletCalls } from '@/tests/support/worklets';

import { AccessibleTarget } from './AccessibleTarget';

// Every render of a table renders its target, every redraw its caption, and every render of the
// canvas reads its render window.
jest.mock('./AccessibleTarget', () => ({
  AccessibleTarget: jest.fn(jest.requireActual('./AccessibleTarget').AccessibleTarget),
}));
jest.mock('@/components/tables/TableCaption', () => ({ TableCaption: jest.fn(() => null) }));
jest.mock('@/hooks/plan/useRenderWindow', () => ({
  useRenderWindow: jest.fn(jest.requireActual('@/hooks/plan/useRenderWindow').useRenderWindow),
}));

const FIRST_SEAT_OF_TABLE_1 = { x: 0, y: -80 };
const CENTER_OF_TABLE_3 = { x: 0, y: 700 };
const FLOOR_POINT = { x: 300, y: 300 };

function getViewport() {
  return readViewport(jest.mocked(useRenderWindow).mock.lastCall![0]);
}

function convertToScreenPoint({ x, y }: Point): Point {
  const viewport = getViewport();
  return { x: x * viewport.zoom + viewport.x, y: y * viewport.zoom + viewport.y };
}

/** Delivers one event at a time; `fireGestureHandler` would batch a whole gesture into one render. */
async function fireGestureEvent(testId: string, callbackName: string, event: object) {
  const { handlers } = getByGestureTestId(testId) as GestureType;
  await act(async () => Reflect.get(handlers, callbackName)(event, true));
}

function firePanEvent(callbackName: string, planPoint: Point, changeY = 0) {
  const { x, y } = convertToScreenPoint(planPoint);
  const event = { absoluteX: x, absoluteY: y, changeX: 0, changeY, numberOfPointers: 1 };
  return fireGestureEvent('plan-pan', callbackName, event);
}

async function startPan(planPoint: Point) {
  await firePanEvent('onBegin', planPoint);
  await firePanEvent('onStart', planPoint);
}

/** Zooms to the detail level with Table 1 and Table 3 on screen. */
async function renderZoomedPlan() {
  const app = await renderApp({ route: 'Plan', seatingPlan: buildThreeTablePlan() });
  const { x, y } = convertToScreenPoint({ x: 0, y: 350 });
  const scaleChange = 0.61 / getViewport().zoom;
  await fireGestureEvent('plan-pinch', 'onChange', { focalX: x, focalY: y, scaleChange });
  return app;
}

it('redraws only the source and destination tables of a dragged guest', async () => {
  await renderZoomedPlan();
  jest.mocked(TableCaption).mockClear();

  await startPan(FIRST_SEAT_OF_TABLE_1);
  await firePanEvent('onChange', CENTER_OF_TABLE_3);
  await firePanEvent('onEnd', CENTER_OF_TABLE_3);
  await screen.findByText(/Saved$/);

  const labels = jest.mocked(TableCaption).mock.calls.map(([{ table }]) => table.label);
  expect(new Set(labels)).toEqual(new Set(['1', '3']));
});

it('does not render the other tables when a guest drag starts', async () => {
  await renderZoomedPlan();
  jest.mocked(AccessibleTarget).mockClear();

  await startPan(FIRST_SEAT_OF_TABLE_1);

  const labels = jest.mocked(AccessibleTarget).mock.calls.map(([{ label }]) => label);
  expect(labels.filter((label) => label.startsWith('Table'))).toEqual([
    'Table 1, 3 of 8 seats filled',
  ]);
});

it.each([
  ['a pan', FLOOR_POINT],
  ['a table drag', CENTER_OF_TABLE_3],
  ['a guest drag', FIRST_SEAT_OF_TABLE_1],
])('does not render during the frames of %s', async (_gestureName, startPoint) => {
  await renderZoomedPlan();
  await startPan(startPoint);
  const renderCount = jest.mocked(useRenderWindow).mock.calls.length;

  for (const offset of range(10)) {
    await firePanEvent('onChange', { x: FLOOR_POINT.x + offset, y: FLOOR_POINT.y }, 3);
  }

  expect(useRenderWindow).toHaveBeenCalledTimes(renderCount);
});

it('plays a haptic effect on lift, target change and drop', async () => {
  const { services } = await renderZoomedPlan();

  await startPan(FIRST_SEAT_OF_TABLE_1);
  await firePanEvent('onChange', CENTER_OF_TABLE_3);
  await firePanEvent('onEnd', CENTER_OF_TABLE_3);

  const effects = jest.mocked(services.haptics.playEffect).mock.calls.flat();
  expect(effects).toEqual(['lift', 'targetChange', 'drop']);
});

it('cancels a table drag when a second finger starts a pinch', async () => {
  const { getSeatingPlan } = await renderZoomedPlan();

  await startPan(CENTER_OF_TABLE_3);
  await firePanEvent('onChange', FLOOR_POINT);
  await fireGestureEvent('plan-pinch', 'onStart', {});
  await firePanEvent('onEnd', FLOOR_POINT);

  expect(getSeatingPlan().tables['table-3']).toMatchObject(CENTER_OF_TABLE_3);
});

it('keeps a panned viewport while the plan is briefly empty', async () => {
  const app = await renderApp({ route: 'Plan', seatingPlan: buildOneTablePlan() });
  await startPan(FLOOR_POINT);
  await firePanEvent('onChange', FLOOR_POINT, 40);
  const pannedViewport = getViewport();
  const deletion = deleteTable(app.getSeatingPlan(), 'table-1');

  await applyRemoteChange(app, deletion);
  await applyRemoteChange(app, invertChange(deletion));

  expect(getViewport()).toEqual(pannedViewport);
});

it('detects a worklet that calls a plain function', () => {
  const callPlainFunction = () => {
    'worklet';
    return getViewport();
  };

  expect(findNonWorkletCalls(callPlainFunction)).toEqual(['getViewport']);
});

it('calls only worklets from the gesture callbacks of the canvas and the drawer', async () => {
  await renderApp({ route: 'Plan', seatingPlan: buildThreeTablePlan() });
  fireEvent.press(screen.getByRole('button', { name: '4 unseated' }));

  const callbacks = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .flatMap(({ handlers }) =>
      Object.values(handlers).filter((value) => typeof value === 'function'),
    );

  expect(callbacks.length).toBeGreaterThan(20);
  expect(callbacks.flatMap((callback) => findNonWorkletCalls(callback))).toEqual([]);
});

it.each(['useAnimatedStyle', 'useAnimatedReaction', 'useFrameCallback'])(
  'calls only worklets from the callbacks of %s during drags',
  async (hookName) => {
    const hook = jest.spyOn(jest.requireMock('react-native-reanimated'), hookName);
    await renderZoomedPlan();

    for (const startPoint of [FIRST_SEAT_OF_TABLE_1, CENTER_OF_TABLE_3]) {
      await startPan(startPoint);
      await firePanEvent('onChange', CENTER_OF_TABLE_3);
      await firePanEvent('onEnd', CENTER_OF_TABLE_3);
    }

    const callbacks = hook.mock.calls.flat().filter((value) => typeof value === 'function');
    expect(callbacks).not.toEqual([]);
    expect(callbacks.flatMap((callback) => findNonWorkletCalls(callback))).toEqual([]);
  },
);
