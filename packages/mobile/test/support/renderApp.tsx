// Renders the whole app on the stand-ins, under fake timers.

import {
  act,
  cleanupAsync,
  render,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SERVER_TIME } from '../../dev/fixtures';
import { FakeMap } from '../../dev/stand-ins/FakeMap';
import {
  prepareScenario,
  type Scenario,
  type ScenarioParts,
  setOffline,
} from '../../dev/stand-ins/prepareScenario';
import { AppRoot } from '../../src/app/AppRoot';
import {
  type AppContext,
  createAppContext,
} from '../../src/app/createAppContext';
import type { Language } from '../../src/services/types';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SETTLE_ROUND_COUNT = 5;

export interface RenderAppOptions extends Scenario {
  language?: Language;
}

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});

/** Runs the timers of the next `milliseconds`, and renders their effects. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets requests finish, and the requests that their responses cause. */
export async function waitUntilSettled(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await advanceTime(1);
  }
}

/** Changes a stand-in or a store while the app runs, and renders the result. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => void (await change()));
  await waitUntilSettled();
}

async function mountApp(context: AppContext, routes?: Scenario['routes']) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <AppRoot
        context={context}
        initialNavigationState={routes && { routes }}
      />
    </SafeAreaInsetsContext>
  );
  await waitUntilSettled();
}

export async function renderApp({
  language = 'en',
  ...scenario
}: RenderAppOptions = {}) {
  jest.useFakeTimers({
    now: Date.parse(SERVER_TIME),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const parts: ScenarioParts = await prepareScenario(scenario, {
    language,
    map: FakeMap,
  });
  await mountApp(parts.context, scenario.routes);

  return {
    ...parts,
    user: userEvent.setup({ advanceTimers: advanceTime }),
    setOffline: (isOffline: boolean) =>
      applyChange(() => setOffline(parts, isOffline)),
    /**
     * A cold start that keeps the storage.
     * @param arrange Runs while the app is stopped.
     * @returns The new context.
     */
    async restartApp(arrange?: () => Promise<void>): Promise<AppContext> {
      await cleanupAsync();
      await arrange?.();
      const context = createAppContext(parts.platform);
      await mountApp(context);
      return context;
    },
  };
}
