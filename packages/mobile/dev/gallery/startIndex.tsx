// The gallery's index: every state as a link, beside a phone that shows one.

import '../browser/page.css';
import './index.css';

import { useState } from 'react';

import { ChoiceRow } from '../browser/ChoiceRow';
import { createPageRoot } from '../browser/createPageRoot';
import { STATE_GROUPS, STATES } from './stateList';

function IndexPage() {
  const [state, setState] = useState(
    location.hash.slice(1) || (STATES[0]?.id ?? '')
  );
  const [theme, setTheme] = useState('light');
  const [language, setLanguage] = useState('en');
  const [fontScale, setFontScale] = useState('1');
  const [screenSize, setScreenSize] = useState('regular');
  const query = new URLSearchParams({ state, theme, language, fontScale });

  return (
    <main className="gallery">
      <div className="state-list">
        <h1>State gallery</h1>
        <section className="variants">
          <ChoiceRow
            label="Theme"
            choices={{ Light: 'light', Dark: 'dark' }}
            value={theme}
            onChange={setTheme}
          />
          <ChoiceRow
            label="Language"
            choices={{ English: 'en', German: 'de' }}
            value={language}
            onChange={setLanguage}
          />
          <ChoiceRow
            label="Text size"
            choices={{ '100%': '1', '200%': '2' }}
            value={fontScale}
            onChange={setFontScale}
          />
          <ChoiceRow
            label="Screen"
            choices={{ Regular: 'regular', Small: 'small' }}
            value={screenSize}
            onChange={setScreenSize}
          />
        </section>
        {STATE_GROUPS.map(({ name, states }) => (
          <section key={name}>
            <h2>{name}</h2>
            <nav aria-label={name}>
              {states.map(({ id, title }) => (
                <a
                  key={id}
                  href={`#${id}`}
                  aria-current={id === state}
                  onClick={() => setState(id)}
                >
                  {title}
                </a>
              ))}
            </nav>
          </section>
        ))}
      </div>
      <iframe
        key={`${query}`}
        className={`phone-frame ${screenSize}`}
        title="Selected state"
        src={`?${query}`}
      />
    </main>
  );
}

export function startIndex(): void {
  createPageRoot().render(<IndexPage />);
}
