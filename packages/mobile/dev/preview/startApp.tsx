// Runs the app in this page, on a simulated phone.

import { useEffect, useState } from 'react';

import { App } from '../../src/App';
import type { PlatformServices } from '../../src/platform/types';
import { createPageRoot } from '../browser/createPageRoot';
import { fillReactNativeGaps } from '../browser/fillReactNativeGaps';
import { loadLeafletMap } from '../browser/map/loadLeafletMap';
import { PhoneChrome } from '../browser/PhoneChrome';
import { simulateFontScale } from '../browser/simulateFontScale';
import { createPreviewPlatform } from './createPreviewPlatform';
import { loadPhoneSettings } from './phoneSettings';
import { PreviewPhone } from './PreviewPhone';

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

function PreviewApp({ platform }: { platform: PlatformServices }) {
  const [time, setTime] = useState(formatCurrentTime);
  const [app] = useState(<App platform={platform} />);
  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, []);
  return <PhoneChrome time={time}>{app}</PhoneChrome>;
}

export async function startApp(): Promise<void> {
  const [settings, map] = await Promise.all([
    loadPhoneSettings(),
    loadLeafletMap(),
  ]);
  fillReactNativeGaps();
  simulateFontScale(settings.fontScale);

  const phone = new PreviewPhone(settings);
  const platform = createPreviewPlatform(phone, map);
  createPageRoot().render(<PreviewApp platform={platform} />);

  window.previewPhone = phone;
  window.parent.dispatchEvent(new Event('previewphonestart'));
}
