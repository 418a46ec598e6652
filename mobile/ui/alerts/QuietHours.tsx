import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_QUIET_HOURS } from '@/core/alerts/api';
import { formatTime, localTime, MINUTE } from '@/core/time';
import { moveQuietHours, switchQuietHours, useAlertChoices } from '@/state/alerts/choices';
import { useClock } from '@/state/settings';

import { IconButton } from '../kit/Button';
import { Row, Rows } from '../kit/Row';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';
import { ToggleRow } from '../kit/ToggleRow';
import { useAnnouncement } from '../kit/use-announcement';

const STEP = 30 * MINUTE;

const EDGES = [
  ['quietStart', 'Start'],
  ['quietEnd', 'End'],
] as const;

/** Room for the widest time, so that the buttons stay under the thumb. */
const TIME_WIDTH = { '24h': 48, '12h': 80 };

interface TimeRowProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

function TimeRow({ label, time, onChange }: TimeRowProps): ReactNode {
  const clock = useClock('+00:00');
  const instant = Date.parse(`2000-01-01T${time}Z`);
  const shown = formatTime(instant, clock);
  const minWidth = TIME_WIDTH[clock.timeFormat] * useTheme().fontScale;
  const [shifted, setShifted] = useState(false);
  useAnnouncement(shifted ? shown : null);

  function shift(by: number): void {
    setShifted(true);
    onChange(localTime(instant + by, clock.zone));
  }

  return (
    <Row label={label}>
      <View style={styles.time}>
        <IconButton
          label={`${label} earlier`}
          glyph={MinusIcon}
          color="link"
          haptic
          onPress={() => shift(-STEP)}
        />
        <Text variant="figure" aria-live="polite" style={[styles.figure, { minWidth }]}>
          {shown}
        </Text>
        <IconButton
          label={`${label} later`}
          glyph={PlusIcon}
          color="link"
          haptic
          onPress={() => shift(STEP)}
        />
      </View>
    </Row>
  );
}

export function QuietHours(): ReactNode {
  const choices = useAlertChoices();
  const [refused, setRefused] = useState(false);
  useAnnouncement(refused ? EMPTY_QUIET_HOURS : null);
  return (
    <Rows>
      <ToggleRow
        label="Quiet hours"
        caption="A warning waits until they end, if its weather is still ahead."
        value={choices.quietStart !== null}
        onChange={(on) => {
          setRefused(false);
          switchQuietHours(on);
        }}
      />
      {EDGES.map(
        ([edge, label]) =>
          choices[edge] && (
            <TimeRow
              key={edge}
              label={label}
              time={choices[edge]}
              onChange={(time) => setRefused(!moveQuietHours(edge, time))}
            />
          ),
      )}
      {refused && <Row label={EMPTY_QUIET_HOURS} glyph={InfoIcon} />}
    </Rows>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center' },
  figure: { textAlign: 'center' },
});
