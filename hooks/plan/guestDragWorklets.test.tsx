import { renderHook } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';

import { buildScene } from '@/lib/canvas/scene';
import { ORIGIN } from '@/lib/geometry/primitives';
import { buildOneTablePlan } from '@/tests/support/planFixtures';

import { createGuestDragWorklets, type GuestDragSession } from './guestDragWorklets';

function useDragDependencies() {
  return {
    canvas: {
      x: useSharedValue(200),
      y: useSharedValue(400),
      zoom: useSharedValue(0.2),
      scene: useSharedValue(buildScene(buildOneTablePlan())),
      visibleArea: useSharedValue({ x: 0, y: 0, width: 400, height: 800 }),
      touchTargetSize: useSharedValue(44),
    },
    session: useSharedValue<GuestDragSession | null>(null),
    pointer: useSharedValue(ORIGIN),
    selectedGuestIds: useSharedValue<readonly string[]>([]),
    onStart: jest.fn(),
    onTargetChange: jest.fn(),
    onEnd: jest.fn(),
  };
}

it('keeps the target locked through a 1 pt movement after a dwell zoom', () => {
  const dependencies = renderHook(useDragDependencies).result.current;
  const { startDrag, moveDrag, advanceFrame } = createGuestDragWorklets(dependencies);
  startDrag(['guest-1'], { x: 200, y: 400 });
  moveDrag({ x: 207.5, y: 400 });
  advanceFrame(700);

  moveDrag({ x: 208.5, y: 400 });

  expect(dependencies.session.get()?.isTargetLocked).toBe(true);
});
