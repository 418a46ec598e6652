import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useSession } from '@/state/app/session';
import { usePlaces } from '@/state/places';

import { TabBar, TABS } from './TabBar';

export function MainTabs(): ReactNode {
  const onboarded = useSession((session) => session.onboarded);
  const hasPlaces = usePlaces().length > 0;
  if (!onboarded && !hasPlaces) return <Redirect href="/onboarding" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
