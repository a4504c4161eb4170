import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import { useEffect, useEffectEvent } from 'react';
import { useList } from './queries';

/** Reads every page of a list, for a calendar or a dropdown, which have no end to scroll to. */
export function useWholeList<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const list = useList(endpoint, { ...(input as object), limit: 200 } as InputOf<E>);
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => loadMore(), [list.items]);
  return list;
}
