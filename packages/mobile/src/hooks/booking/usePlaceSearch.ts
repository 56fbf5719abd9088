// Searches places while the rider types.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Coordinate } from '../../platform/map';
import { searchPlaces } from '../../services/places';
import { useAppContext } from '../useAppContext';

const DEBOUNCE_DELAY_MS = 150;

/**
 * Each text is a query of its own, so a late answer cannot replace a newer
 * one, and a request is aborted when its text is no longer the current one.
 */
export function usePlaceSearch(text: string, proximity: Coordinate | null) {
  const { api } = useAppContext();
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['placeSearch', debouncedText, proximity],
    queryFn: async ({ signal }) => ({
      text: debouncedText,
      places: await searchPlaces(api, debouncedText, proximity, signal),
    }),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
  });
}
