import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';

import { notify } from '@/state/app/notices';
import { useSession } from '@/state/app/session';
import { useLocate } from '@/state/places/use-locate';
import { changeSettings, type Settings, useSettings } from '@/state/settings';
import { clearWeatherCache } from '@/state/weather/cache';

import { Section } from '../kit/Card';
import { Page } from '../kit/Page';
import { Row, Rows } from '../kit/Row';
import { Segments } from '../kit/Segments';
import { ToggleRow } from '../kit/ToggleRow';

import { Credits } from './Credits';
import { SystemSettingsRow } from './SystemSettingsRow';

type Choice = Exclude<keyof Settings, 'useCurrentLocation'>;

interface ChoiceRowProps<Name extends Choice> {
  name: Name;
  label: string;
  options: Record<Settings[Name], string>;
}

function ChoiceRow<Name extends Choice>({ name, label, options }: ChoiceRowProps<Name>): ReactNode {
  const value = useSettings((settings) => settings[name]);
  return (
    <Row label={label}>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => changeSettings({ [name]: chosen })}
      />
    </Row>
  );
}

async function clearCache(): Promise<void> {
  await clearWeatherCache();
  notify('Cached weather cleared.');
}

export function SettingsScreen(): ReactNode {
  const wanted = useSettings((settings) => settings.useCurrentLocation);
  const denied = useSession((session) => session.locationDenied);
  const [locating, locate] = useLocate();

  return (
    <Page title="Settings" tab>
      <Section title="Units">
        <Rows>
          <ChoiceRow name="tempUnit" label="Temperature" options={{ C: '°C', F: '°F' }} />
          <ChoiceRow
            name="windUnit"
            label="Wind"
            options={{ kmh: 'km/h', ms: 'm/s', mph: 'mph', kn: 'knots' }}
          />
          <ChoiceRow
            name="pressureUnit"
            label="Pressure"
            options={{ hPa: 'hPa', inHg: 'inHg', mmHg: 'mmHg' }}
          />
          <ChoiceRow
            name="distanceUnit"
            label="Distance"
            options={{ km: 'km, mm', 'mi-mm': 'miles, mm', mi: 'miles, in' }}
          />
          <ChoiceRow
            name="timeFormat"
            label="Clock"
            options={{ '24h': '24-hour', '12h': '12-hour' }}
          />
        </Rows>
      </Section>

      <Section title="App">
        <Rows>
          <ChoiceRow
            name="theme"
            label="Theme"
            options={{ system: 'System', light: 'Light', dark: 'Dark' }}
          />
          <ToggleRow
            label="Use current location"
            caption={locating ? 'Finding you…' : undefined}
            glyph={NavigationArrowIcon}
            value={locating || (wanted && !denied)}
            disabled={locating}
            onChange={(on) => (on ? void locate() : changeSettings({ useCurrentLocation: false }))}
          />
          {denied && <SystemSettingsRow permission="location" />}
          <Row label="Alerts" glyph={BellIcon} opens onPress={() => router.push('/alerts')} />
          <Row
            label="Clear cache"
            caption="Your places and settings stay."
            glyph={BroomIcon}
            onPress={clearCache}
          />
        </Rows>
      </Section>

      <Section title="Credits">
        <Credits />
      </Section>
    </Page>
  );
}
