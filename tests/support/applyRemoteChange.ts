import { act } from '@testing-library/react-native';

import { applyChange } from '@/lib/changes/applyChange';
import type { Change } from '@/types/change';

import { TEST_EVENT_ID } from './builders';
import type { RenderedApp } from './renderApp';

/** Applies `change` to the server's plan, as another member would. */
export async function applyRemoteChange({ database }: RenderedApp, change: Change): Promise<void> {
  const serverPlan = database.getServerState().planByEventId[TEST_EVENT_ID]!;
  const planByEventId = { [TEST_EVENT_ID]: applyChange(serverPlan, change) };
  await act(async () => database.updateServerState({ planByEventId }));
}
