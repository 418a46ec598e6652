import { openSettings } from 'expo-linking';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';

import { Row } from '../kit/Row';

export interface SystemSettingsRowProps {
  /** What was refused. */
  permission: 'location' | 'notifications';
}

export function SystemSettingsRow({ permission }: SystemSettingsRowProps): ReactNode {
  return (
    <Row
      label="Open system settings"
      caption={`Allow ${permission} for this app there.`}
      glyph={ArrowSquareOutIcon}
      opens
      onPress={() => void openSettings()}
    />
  );
}
