// Renders one gallery state at a time from the real screens.

import './stateViewer.css';

import { flushSync } from 'react-dom';

import { AppRoot } from '../../src/app/AppRoot';
import { createPageRoot } from '../browser/createPageRoot';
import { fillReactNativeGaps } from '../browser/fillReactNativeGaps';
import { loadLeafletMap } from '../browser/map/loadLeafletMap';
import { PhoneChrome } from '../browser/PhoneChrome';
import { simulateFontScale } from '../browser/simulateFontScale';
import {
  prepareScenario,
  type ScenarioParts,
} from '../stand-ins/prepareScenario';
import { createInteraction } from './createInteraction';
import { getState, STATES } from './stateList';
import { waitUntilSettled } from './waitUntilSettled';

/** @param parameters `state` (may be empty), `language`, `theme`, `fontScale`. */
export async function startStateViewer(parameters: URLSearchParams) {
  const language = parameters.get('language') === 'de' ? 'de' : 'en';
  const appearance = parameters.get('theme') === 'dark' ? 'dark' : 'light';
  fillReactNativeGaps();
  simulateFontScale(Number(parameters.get('fontScale') ?? 1));
  const map = await loadLeafletMap();
  await document.fonts.load('16px "Inter Variable"');
  const root = createPageRoot();
  let parts: ScenarioParts | undefined;

  async function showState(id: string): Promise<void> {
    flushSync(() => root.render(null));
    parts?.context.queryClient.clear();

    const state = getState(id);
    parts = await prepareScenario(state, { language, map });
    parts.context.stores.settings.setState({ appearance });
    root.render(
      <PhoneChrome time="9:41">
        <AppRoot
          context={parts.context}
          initialNavigationState={state.routes && { routes: state.routes }}
        />
      </PhoneChrome>
    );
    await waitUntilSettled();
    if (state.interact) {
      await state.interact(createInteraction(parts));
      await waitUntilSettled();
    }
  }

  window.gallery = {
    states: STATES.map(({ id, title, isMain, isErrorExpected }) => ({
      id,
      title,
      isMain,
      isErrorExpected,
    })),
    showState,
  };
  const initialId = parameters.get('state');
  if (initialId) {
    await showState(initialId);
  }
}
