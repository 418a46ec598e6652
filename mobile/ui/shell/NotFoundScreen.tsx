import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';

import { Button } from '../kit/Button';
import { closeToHome } from '../kit/navigation';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';

interface NotFoundProps {
  message?: string;
}

export function NotFoundScreen({ message = 'This link leads nowhere.' }: NotFoundProps): ReactNode {
  return (
    <Page title="Not found">
      <Notice glyph={SignpostIcon} title="Nothing to show here" message={message}>
        <Button label="Go to Home" onPress={closeToHome} />
      </Notice>
    </Page>
  );
}
