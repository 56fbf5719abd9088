// Reports that an offer has expired, but only while its screen is visible.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { toTimestamp } from '../../helpers/time';
import type { Offer } from '../../services/types';
import { useAppStore } from '../useAppContext';
import { useIsForeground } from '../useIsForeground';

export function useOfferExpiry(offer: Offer | null, onExpire: () => void) {
  const offsetMs = useAppStore('connection', state => state.serverTimeOffsetMs);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const expiresAt = isFocused && isForeground ? offer?.expiresAt : undefined;
  const handleExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (!expiresAt) {
      return;
    }
    // An offer is valid up to and including `expiresAt`.
    const delayMs = toTimestamp(expiresAt) + 1 - (Date.now() + offsetMs);
    const timer = setTimeout(() => handleExpiry(), Math.max(delayMs, 0));
    return () => clearTimeout(timer);
  }, [expiresAt, offsetMs]);
}
