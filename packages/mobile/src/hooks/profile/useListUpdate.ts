// Shows a saved change in a cached list at once, then reloads the list.

import type { QueryKey } from '@tanstack/react-query';

import { useAppContext } from '../useAppContext';

export function useListUpdate<Item>(queryKey: QueryKey) {
  const { queryClient } = useAppContext();
  return function updateList(changeItems: (items: Item[]) => Item[]) {
    queryClient.setQueryData<Item[]>(
      queryKey,
      items => items && changeItems(items)
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}
