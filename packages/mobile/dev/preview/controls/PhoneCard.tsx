// Controls for the simulated phone's network, text size and screen.

import { ChoiceRow } from '../../browser/ChoiceRow';
import type { PreviewPhone } from '../PreviewPhone';

export type ScreenSize = 'regular' | 'small';

interface PhoneCardProps {
  phone: PreviewPhone;
  screenSize: ScreenSize;
  onScreenSizeChange: (screenSize: ScreenSize) => void;
}

export function PhoneCard({
  phone,
  screenSize,
  onScreenSizeChange,
}: PhoneCardProps) {
  return (
    <section>
      <h2>Phone</h2>
      <ChoiceRow
        label="Network"
        choices={{ Online: true, Offline: false }}
        value={phone.network.isConnected}
        onChange={isConnected => phone.network.setConnected(isConnected)}
      />
      <ChoiceRow
        label="Text size"
        choices={{ '100%': 1, '135%': 1.35, '200%': 2 }}
        value={phone.fontScale}
        onChange={fontScale => phone.setFontScale(fontScale)}
      />
      <ChoiceRow<ScreenSize>
        label="Screen"
        choices={{ Regular: 'regular', Small: 'small' }}
        value={screenSize}
        onChange={onScreenSizeChange}
      />
      <div className="row">
        <span>App data</span>
        <button onClick={() => phone.reinstallApp()}>Reinstall the app</button>
      </div>
    </section>
  );
}
