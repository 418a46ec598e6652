import { router } from 'expo-router';
import { MapPinPlusIcon } from 'phosphor-react-native/src/icons/MapPinPlus';
import type { ReactNode } from 'react';

import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';

/** Stands in for a tab that needs a place. */
export function NoPlacesScreen({ title }: { title: string }): ReactNode {
  return (
    <Page title={title} tab>
      <Notice glyph={MapPinPlusIcon} title="No places yet" message="Add one to see its weather.">
        <Button label="Search a city" onPress={() => router.push('/search')} />
      </Notice>
    </Page>
  );
}
