import { router } from 'expo-router';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { MapPinPlusIcon } from 'phosphor-react-native/src/icons/MapPinPlus';
import type { ReactNode } from 'react';

import { useSession } from '@/state/app/session';
import { useLocate } from '@/state/places/use-locate';

import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { Rows } from '../kit/Row';
import { SystemSettingsRow } from '../settings/SystemSettingsRow';

/** Stands in for a tab that needs a place. */
export function NoPlacesScreen({ title }: { title: string }): ReactNode {
  const denied = useSession((session) => session.locationDenied);
  const [locating, locate] = useLocate();
  const search = <Button label="Search a city" onPress={() => router.push('/search')} />;
  return (
    <Page title={title} tab>
      {denied ? (
        <>
          <Notice
            glyph={GpsSlashIcon}
            title="Location is not allowed"
            message="Allow it to see the weather where you are, or add a city."
          >
            {search}
          </Notice>
          <Rows>
            <SystemSettingsRow permission="location" />
          </Rows>
        </>
      ) : (
        <Notice glyph={MapPinPlusIcon} title="No places yet" message="Add one to see its weather.">
          {search}
          <Button
            label={locating ? 'Finding you…' : 'Use my location'}
            kind="plain"
            disabled={locating}
            onPress={locate}
          />
        </Notice>
      )}
    </Page>
  );
}
