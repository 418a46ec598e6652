import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';

import { CATEGORIES, type Category } from '@/core/alerts/api';
import { CATEGORY_NAMES } from '@/core/alerts/wording';
import { deviceZone, formatDayAndTime } from '@/core/time';
import { format, type Measures } from '@/core/units';
import {
  DANGEROUS_COLD_C,
  DANGEROUS_HEAT_C,
  HEAVY_RAIN_MM_PER_HOUR,
  HEAVY_SNOW_CM_PER_HOUR,
  POOR_AIR_AQI,
} from '@/core/weather/thresholds';
import { useAlertChoices } from '@/state/alerts/choices';
import { useInbox } from '@/state/alerts/inbox';
import { notifier } from '@/state/alerts/notifier';
import { useSyncFailed } from '@/state/alerts/outbox';
import { REFUSAL, switchAlerts, usePermission } from '@/state/alerts/switch';
import { useNow } from '@/state/app/clock';
import { useClock, useMeasures } from '@/state/settings';

import { Section } from '../kit/Card';
import { Row, Rows } from '../kit/Row';
import { ToggleRow } from '../kit/ToggleRow';
import { SystemSettingsRow } from '../settings/SystemSettingsRow';

import { QuietHours } from './QuietHours';

function thresholds({ rain, snow, temperature }: Measures): Record<Category, string> {
  return {
    heavyRain: `${format(HEAVY_RAIN_MM_PER_HOUR, rain)} or more in an hour`,
    thunderstorm: 'Lightning, with or without hail',
    heat: `Feels like ${format(DANGEROUS_HEAT_C, temperature)} or more`,
    cold: `Feels like ${format(DANGEROUS_COLD_C, temperature)} or less`,
    snow: `${format(HEAVY_SNOW_CM_PER_HOUR, snow)} or more in an hour`,
    poorAir: `US AQI above ${POOR_AIR_AQI}`,
  };
}

function OutageRow({ since }: { since: number }): ReactNode {
  const time = formatDayAndTime(since, useNow(), useClock(deviceZone()));
  return (
    <Row
      label={`Nothing checked since ${time}`}
      caption="The server gets no forecasts, so a warning could be missed."
      glyph={CloudSlashIcon}
    />
  );
}

/** Everything on the Alerts screen above its places. */
export function AlertChoices(): ReactNode {
  const { enabled, categories } = useAlertChoices();
  const { refused } = usePermission();
  const unsent = useSyncFailed();
  const pushed = useInbox((inbox) => inbox.pushed);
  const uncheckedSince = useInbox((inbox) => inbox.uncheckedSince);
  const captions = thresholds(useMeasures());
  const promise = enabled && !pushed ? notifier.caveat : 'Warnings for the next 12 hours.';

  return (
    <>
      <Rows>
        <ToggleRow
          label="Weather alerts"
          caption={refused ? REFUSAL : promise}
          glyph={BellIcon}
          value={enabled}
          onChange={switchAlerts}
        />
        {refused && <SystemSettingsRow permission="notifications" />}
        {enabled && uncheckedSince !== null && <OutageRow since={uncheckedSince} />}
        {unsent && (
          <Row
            label="The server hasn't answered"
            caption="Your changes are kept, and sent when it does."
            glyph={CloudSlashIcon}
          />
        )}
      </Rows>
      <Section title="Warn about">
        <Rows>
          {CATEGORIES.map((category) => (
            <ToggleRow
              key={category}
              label={CATEGORY_NAMES[category]}
              caption={captions[category]}
              value={categories[category]}
              onChange={(on) =>
                useAlertChoices.setState({ categories: { ...categories, [category]: on } })
              }
            />
          ))}
        </Rows>
      </Section>
      <QuietHours />
    </>
  );
}
