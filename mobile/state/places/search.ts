import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { findPlaces } from '@/core/open-meteo/rewording';
import { foldName, MIN_SEARCH_LENGTH, normalizeSearch } from '@/core/open-meteo/search';
import type { Locality } from '@/core/places';
import { HOUR } from '@/core/time';

import { openMeteo } from '../network/backend';
import { useIsOnline } from '../network/query-client';

const DEBOUNCE_MS = 300;

export interface Search {
  status: 'idle' | 'searching' | 'found' | 'empty' | 'offline' | 'failed';
  /** While a search runs, the earlier results that still fit the text. */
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
  const phoneLanguage = getLocales()[0].languageCode ?? undefined;
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['search', name, phoneLanguage],
    queryFn: ({ signal }) =>
      findPlaces(
        name,
        (wording, language) => openMeteo.search(wording, { language, signal, urgent: true }),
        phoneLanguage,
      ),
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
  if (name !== typed || isFetching) {
    const fits = (result: Locality): boolean => foldName(result.name).startsWith(foldName(typed));
    return search('searching', data?.filter(fits));
  }
  if (isError) return search('failed');
  return search(data?.length ? 'found' : 'empty', data);
}
