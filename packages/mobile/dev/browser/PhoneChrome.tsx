// Draws what the phone's system draws over the app: status bar and home bar.

import './phone.css';

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

interface PhoneChromeProps {
  time: string;
  children: ReactNode;
}

export function PhoneChrome({ time, children }: PhoneChromeProps) {
  return (
    <>
      {children}
      <div className="status-bar" data-time={time} aria-hidden>
        <span>
          <Signal size={17} strokeWidth={2.4} />
          <Wifi size={17} strokeWidth={2.4} />
          <BatteryFull size={22} />
        </span>
      </div>
      <div className="home-bar" aria-hidden />
    </>
  );
}
