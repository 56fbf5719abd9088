// What a file under states/ declares.

import type { ByRoleMatcher } from '@testing-library/dom';
import type { TFunction } from 'i18next';

import type { Scenario, ScenarioParts } from '../stand-ins/prepareScenario';

/** A string matches any text that contains it. */
export type TextPattern = string | RegExp;

/** Each action waits for its element and takes the last one that matches. */
export interface Interaction extends ScenarioParts {
  /** Translates, since a state is rendered in both languages. */
  t: TFunction;
  pressRole(role: ByRoleMatcher, name: TextPattern): Promise<void>;
  pressButton(name: TextPattern): Promise<void>;
  typeText(label: TextPattern, text: string): Promise<void>;
  waitForText(text: TextPattern): Promise<void>;
  scrollToText(text: TextPattern): Promise<void>;
}

export interface GalleryState extends Scenario {
  /** `screen-state` in kebab case; `--filter` matches its start. */
  id: string;
  title: string;
  /** Main states are also captured on a small screen. */
  isMain?: boolean;
  /** The state shows the error boundary, for which React logs the error. */
  isErrorExpected?: boolean;
  /** Runs once the first screen has settled. */
  interact?: (interaction: Interaction) => Promise<void>;
}

export type StateSummary = Pick<
  GalleryState,
  'id' | 'title' | 'isMain' | 'isErrorExpected'
>;

declare global {
  interface Window {
    /** How the screenshot script and the gallery test operate the page. */
    gallery?: {
      states: StateSummary[];
      /** Resolves when the state has settled. */
      showState(id: string): Promise<void>;
    };
  }
}
