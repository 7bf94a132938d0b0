import type { InitialState } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { NavigationProviders } from '@/app/NavigationProviders';
import { PlatformProviders } from '@/app/PlatformProviders';
import { StoreProvider } from '@/app/StoreProvider';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { Services } from '@/services/interfaces/services';
import { selectIsPlanStored, selectSeatingPlan } from '@/store/selectors/plans';
import { currentEventChanged } from '@/store/slices/preferences';
import type { AppStore } from '@/store/types';
import type { UserProfile } from '@/types/account';
import type { ExportSnapshot, SeatingEvent } from '@/types/event';
import type { RootStackParamList, TabParamList } from '@/types/navigation';
import type { SeatingPlan } from '@/types/seatingPlan';

import { buildEvent, buildUserProfile, TEST_EVENT_ID } from './builders';
import { createMockAuth } from './mocks/auth';
import { createMockDatabase, type MockDatabase } from './mocks/database';
import { createMockNetwork } from './mocks/network';
import { createMockServices } from './mockServices';

export interface RenderAppOptions {
  /** Defaults to the navigator's first screen. */
  route?: keyof RootStackParamList | keyof TabParamList;
  /** Defaults to the event's id. */
  params?: object;
  seatingPlan?: SeatingPlan;
  /** Null leaves the user without this event. */
  event?: Partial<SeatingEvent> | null;
  otherEvents?: SeatingEvent[];
  latestExport?: ExportSnapshot;
  /** Null starts signed out. */
  profile?: Partial<UserProfile> | null;
  services?: Partial<Services>;
}

export interface RenderedApp {
  services: Services;
  /** The default database, for acting as another member. */
  database: MockDatabase;
  /** The store at the time of the first render; a sign-in or sign-out replaces it. */
  store: AppStore;
  getSeatingPlan: (eventId?: string) => SeatingPlan;
  setIsOnline: (isOnline: boolean) => void;
}

const TAB_NAMES: string[] = ['Events', 'Guests', 'Settings'];
const ROOT_SCREEN_NAMES: string[] = ['SignIn', 'EnterName', 'Tabs'];

function buildNavigationState(name: string, params: object): InitialState {
  if (TAB_NAMES.includes(name))
    return { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] };
  if (ROOT_SCREEN_NAMES.includes(name)) return { routes: [{ name }] };
  return { routes: [{ name: name === 'VerifyCode' ? 'SignIn' : 'Tabs' }, { name, params }] };
}

/**
 * Renders the real navigator and store on mock services, with the event's plan loaded. Timers are
 * fake, so that those of navigators and lists fire only inside `act()`, `findBy…` and `waitFor`.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { route, seatingPlan = EMPTY_SEATING_PLAN, otherEvents = [], latestExport } = options;
  const profile = buildUserProfile(options.profile ?? {});
  const event = options.event === null ? null : buildEvent(options.event);
  const eventId = event?.id ?? TEST_EVENT_ID;
  const network = createMockNetwork();
  const database = createMockDatabase({
    profile,
    events: event ? [event, ...otherEvents] : otherEvents,
    planByEventId: { [eventId]: seatingPlan },
    exportByEventId: latestExport ? { [eventId]: latestExport } : {},
  });
  const auth = createMockAuth(options.profile === null ? null : profile.id);
  const services = createMockServices({ auth, database, network, ...options.services });
  const initialState = route && buildNavigationState(route, options.params ?? { eventId });
  const stores: AppStore[] = [];

  /** Mounts the navigator once the data is loaded, since `initialState` applies only then. */
  function LoadedNavigator() {
    const store = useAppStore();
    const isLoaded = useAppSelector(
      (state) =>
        services.database !== database ||
        state.session.userId === null ||
        (event ? selectIsPlanStored(state, eventId) : state.events.isLoaded),
    );
    useEffect(() => {
      stores.push(store);
      if (event) store.dispatch(currentEventChanged(eventId));
    }, [store]);
    const [wasLoaded, setWasLoaded] = useState(false);
    if (isLoaded && !wasLoaded) setWasLoaded(true);
    if (!wasLoaded) return null;
    return (
      <NavigationProviders initialState={initialState}>
        <RootNavigator />
      </NavigationProviders>
    );
  }

  function getStore(): AppStore {
    const store = stores.at(-1);
    if (!store) throw new Error('StoreProvider did not open a store');
    return store;
  }

  render(
    <PlatformProviders services={services}>
      <StoreProvider>
        <LoadedNavigator />
      </StoreProvider>
    </PlatformProviders>,
  );
  // The first pass opens the store; the second delivers the plan that its effects subscribed to.
  await act(async () => {});
  await act(async () => {});

  return {
    services,
    database,
    store: getStore(),
    getSeatingPlan: (id = eventId) => selectSeatingPlan(getStore().getState(), id),
    setIsOnline: (isOnline) => act(() => network.setIsOnline(isOnline)),
  };
}
