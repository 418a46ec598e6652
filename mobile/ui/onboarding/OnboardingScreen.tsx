import { Redirect, router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSession } from '@/state/app/session';
import { useLocate } from '@/state/places/use-locate';
import { SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';

import { Welcome } from './Welcome';

function finish(next: '/' | '/search'): void {
  // The wait for a position can outlast the choice of a search.
  if (useSession.getState().onboarded) return;
  useSession.setState({ onboarded: true });
  router.replace(next);
}

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const [locating, locate] = useLocate();
  const [seenBefore] = useState(() => useSession.getState().onboarded);
  if (seenBefore) return <Redirect href="/" />;

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <Welcome />
        <Text variant="title" align="center" role="heading" aria-level={1}>
          Know when the rain arrives
        </Text>
        <Text align="center" style={styles.explanation}>
          Your location brings you the local forecast, radar and warnings. It is read only while the
          app is open, and rounded to about a kilometre before it leaves this device.
        </Text>
        <Button
          label={locating ? 'Finding you…' : 'Use my location'}
          glyph={NavigationArrowIcon}
          disabled={locating}
          onPress={async () => finish((await locate()) === 'found' ? '/' : '/search')}
        />
        <Button
          label="Search a city"
          glyph={MagnifyingGlassIcon}
          kind="plain"
          onPress={() => finish('/search')}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, maxWidth: 440, justifyContent: 'center', padding: SPACE.xl },
  explanation: { marginBottom: SPACE.lg },
}));
