// The actions with which a gallery state operates its screen.

import { configure, screen } from '@testing-library/dom';
import { userEvent } from '@testing-library/user-event';

import type { ScenarioParts } from '../stand-ins/prepareScenario';
import type { Interaction, TextPattern } from './types';

configure({
  asyncUtilTimeout: 8000,
  // The default message ends with the whole document.
  getElementError: message => new Error(message?.split('\n')[0]),
});

function createMatcher(pattern: TextPattern): RegExp {
  return typeof pattern === 'string'
    ? new RegExp(
        pattern.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')
      )
    : pattern;
}

/** A modal comes last in the document, and covers the matches before it. */
async function findLast(matches: Promise<HTMLElement[]>): Promise<HTMLElement> {
  return (await matches).reduce((_previous, element) => element);
}

export function createInteraction(parts: ScenarioParts): Interaction {
  const user = userEvent.setup();
  const findText = (text: TextPattern) =>
    findLast(screen.findAllByText(createMatcher(text)));
  const pressRole: Interaction['pressRole'] = async (role, name) =>
    user.click(
      await findLast(screen.findAllByRole(role, { name: createMatcher(name) }))
    );

  return {
    ...parts,
    t: parts.context.i18n.t,
    pressRole,
    pressButton: name => pressRole('button', name),
    async typeText(label, text) {
      const field = await findLast(
        screen.findAllByLabelText(createMatcher(label), {
          selector: 'input, textarea',
        })
      );
      field.focus();
      await user.clear(field);
      await user.paste(text);
    },
    async waitForText(text) {
      await findText(text);
    },
    async scrollToText(text) {
      (await findText(text)).scrollIntoView({ block: 'center' });
    },
  };
}
