// The desktop page of the preview: the app in a phone frame, and its controls.

import '../../browser/page.css';
import './controls.css';

import { useEffect, useReducer, useRef, useState } from 'react';

import { createPageRoot } from '../../browser/createPageRoot';
import type { PreviewPhone } from '../PreviewPhone';
import { LocationCard } from './LocationCard';
import { NotificationsCard } from './NotificationsCard';
import { PhoneCard, type ScreenSize } from './PhoneCard';
import { TestLoginCard } from './TestLoginCard';

function ControlsPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [screenSize, setScreenSize] = useState<ScreenSize>('regular');
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  // Each start of the app inside the frame creates a new phone.
  useEffect(() => {
    const handleStart = () =>
      setPhone(frameRef.current?.contentWindow?.previewPhone);
    window.addEventListener('previewphonestart', handleStart);
    return () => window.removeEventListener('previewphonestart', handleStart);
  }, []);
  useEffect(() => phone?.changes.addListener(renderAgain), [phone]);

  return (
    <main className="preview">
      <iframe
        ref={frameRef}
        className={`phone-frame ${screenSize}`}
        title="Ortolo app"
        src="/"
      />
      <aside aria-label="Preview controls">
        <header>
          <h1>Ortolo preview</h1>
          <nav>
            <a href="/dev-console" target="_blank">
              Dev console
            </a>
            <a href="/gallery.html" target="_blank">
              State gallery
            </a>
          </nav>
        </header>
        <div className="cards">
          <TestLoginCard />
          {phone && (
            <>
              <LocationCard phone={phone} />
              <PhoneCard
                phone={phone}
                screenSize={screenSize}
                onScreenSizeChange={setScreenSize}
              />
              <NotificationsCard phone={phone} />
            </>
          )}
        </div>
      </aside>
    </main>
  );
}

export function startControls(): void {
  createPageRoot().render(<ControlsPage />);
}
