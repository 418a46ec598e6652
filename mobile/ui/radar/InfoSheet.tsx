import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { describeMotion, gapLabel, isMoving } from '@/core/radar/frames/words';
import type { RadarView } from '@/state/radar/use-radar-view';
import { useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import { PROVIDER_SITE } from '../forecast/ProviderCredit';
import { IconButton } from '../kit/Button';
import { Section } from '../kit/Card';
import { ExternalLink } from '../kit/ExternalLink';
import { Icon } from '../kit/Icon';
import { Sheet, SheetTitle } from '../kit/Sheet';
import { Text } from '../kit/Text';

import { Bar, type BarKind } from './graph/Bar';
import { BracketLine } from './graph/DrySpells';
import { Hatching } from './Hatching';
import { KeyRow, Legend } from './Legend';

export const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

const BARS: { look: BarKind; label: string }[] = [
  { look: 'snow', label: 'Snow' },
  { look: 'ice', label: 'Freezing rain' },
  { look: 'range', label: 'Top of the likely range' },
  { look: 'dry', label: 'Dry' },
];

/** The legend, the graph's key, and where the data comes from. */
export function InfoSheet({ view, onClose }: { view: RadarView; onClose: () => void }): ReactNode {
  const { wind } = useMeasures();
  const { motion } = view;
  const source = view.list?.source ?? null;
  return (
    <Sheet
      label="Legend and credits"
      onClose={onClose}
      header={
        <SheetTitle title="Legend" subtitle="What the colours mean">
          <IconButton label="Close" glyph={XIcon} onPress={onClose} />
        </SheetTitle>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Map and graph">
          <Legend />
          <KeyRow label={gapLabel(source)} note="not the same as dry">
            <Hatching gap={5} />
          </KeyRow>
          {motion && (
            <KeyRow label={describeMotion(motion, wind, 'text')}>
              {isMoving(motion) && (
                <View style={{ transform: [{ rotate: `${motion.toward}deg` }] }}>
                  <Icon glyph={ArrowUpIcon} size={18} color="body" weight="bold" />
                </View>
              )}
            </KeyRow>
          )}
        </Section>
        <Section title="Graph only">
          {BARS.map(({ look, label }) => (
            <KeyRow key={look} label={label}>
              {[25, 43, 61].map((from) => (
                <Bar key={from} look={look} span={[from, from + 13]} height={75} />
              ))}
            </KeyRow>
          ))}
          <KeyRow label="A dry spell" note="long enough to go out in">
            <BracketLine />
          </KeyRow>
        </Section>
        <Section title="Credits">
          <View>
            {source && source.kind !== 'model' && <Text variant="caption">{source.credit}</Text>}
            <ExternalLink href={PROVIDER_SITE}>Forecast and model by Open-Meteo.com</ExternalLink>
            <ExternalLink href="https://www.geonames.org/">Place names by GeoNames</ExternalLink>
            <ExternalLink href={OSM_COPYRIGHT}>Licence of the map data</ExternalLink>
          </View>
        </Section>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
});
