import type { ErrorBoundaryProps } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../kit/Button';
import { layout } from '../kit/layout';
import { Notice } from '../kit/Notice';
import { themedStyles } from '../kit/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={useStyles().screen}>
      <View style={layout.column}>
        <Notice
          glyph={WarningIcon}
          title="Something went wrong"
          message="Your places and settings are safe."
        >
          <Button label="Try again" onPress={retry} />
        </Notice>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
