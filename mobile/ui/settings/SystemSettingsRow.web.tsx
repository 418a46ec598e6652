import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import type { ReactNode } from 'react';

import { Row } from '../kit/Row';

import type { SystemSettingsRowProps } from './SystemSettingsRow';

/** A page can't open the browser's settings. */
export function SystemSettingsRow({ permission }: SystemSettingsRowProps): ReactNode {
  return (
    <Row
      label="Blocked by the browser"
      caption={`Allow ${permission} in the site settings, beside the address.`}
      glyph={LockIcon}
    />
  );
}
