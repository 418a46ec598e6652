import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { MIN_SEARCH_LENGTH, normalizeSearch } from '@/core/open-meteo/search';
import type { Locality } from '@/core/places';
import { HOUR } from '@/core/time';

import { openMeteo } from './backend';
import { useIsOnline } from './queries';

const DEBOUNCE_MS = 300;

export interface Search {
  status: 'idle' | 'searching' | 'found' | 'empty' | 'offline' | 'failed';
  /** The earlier results stay while the next ones are fetched. */
  results: Locality[];
  retry: () => void;
}

export function useSearch(text: string): Search {
  const typed = normalizeSearch(text);
  const [name, setName] = useState('');
  const settle = useMemo(() => debounce(setName, DEBOUNCE_MS), []);
  useEffect(() => {
    settle(typed);
    return settle.cancel;
  }, [settle, typed]);

  const online = useIsOnline();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['search', name],
    queryFn: ({ signal }) => openMeteo.search(name, { signal, urgent: true }),
    enabled: name.length >= MIN_SEARCH_LENGTH,
    staleTime: HOUR,
    placeholderData: keepPreviousData,
  });

  const search = (status: Search['status'], results: Locality[] = []): Search => ({
    status,
    results,
    retry: () => void refetch(),
  });
  if (!online) return search('offline');
  if (typed.length < MIN_SEARCH_LENGTH) return search('idle');
  if (name !== typed || isFetching) return search('searching', data);
  if (isError) return search('failed');
  return search(data?.length ? 'found' : 'empty', data);
}
