import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClock, MINUTE } from '@/core/time';
import { useAlertChoices } from '@/state/alerts/choices';

import { IconButton } from '../kit/Button';
import { Row, Rows } from '../kit/Row';
import { Text } from '../kit/Text';
import { ToggleRow } from '../kit/ToggleRow';

const STEP = 30 * MINUTE;
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const NEVER = { quietStart: null, quietEnd: null };

interface TimeRowProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

function TimeRow({ label, time, onChange }: TimeRowProps): ReactNode {
  const shift = (by: number): void =>
    onChange(formatClock(Date.parse(`2000-01-01T${time}Z`) + by, 'UTC'));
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
        <Text variant="figure" aria-live="polite">
          {time}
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
  const { quietStart, quietEnd } = useAlertChoices();
  const change = useAlertChoices.setState;
  return (
    <Rows>
      <ToggleRow
        label="Quiet hours"
        caption="A warning waits until they end, if its weather is still ahead."
        value={quietStart !== null}
        onChange={(on) => change(on ? NIGHT : NEVER)}
      />
      {quietStart && (
        <TimeRow
          label="Start"
          time={quietStart}
          onChange={(time) => change({ quietStart: time })}
        />
      )}
      {quietEnd && (
        <TimeRow label="End" time={quietEnd} onChange={(time) => change({ quietEnd: time })} />
      )}
    </Rows>
  );
}

const styles = StyleSheet.create({ time: { flexDirection: 'row', alignItems: 'center' } });
