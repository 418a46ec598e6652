import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, TextInput, View } from 'react-native';

import { type Locality, regionOf } from '@/core/places';
import { savePlace } from '@/state/places';
import { useSearch } from '@/state/places/search';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { closeToHome } from '../kit/navigation';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { Row, Rows } from '../kit/Row';
import { Text, textStyle } from '../kit/Text';
import { themedStyles, useTheme } from '../kit/theme';

function choose(locality: Locality): void {
  savePlace(locality);
  closeToHome();
}

export function SearchScreen(): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [text, setText] = useState('');
  const { status, results, retry } = useSearch(text);

  return (
    // Android's edge-to-edge window doesn't shrink for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Page title="Search">
        <View style={styles.field}>
          <Icon glyph={MagnifyingGlassIcon} />
          <TextInput
            aria-label="City name"
            placeholder="City or town"
            placeholderTextColor={theme.colors.muted}
            keyboardAppearance={theme.scheme}
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={100}
            value={text}
            onChangeText={setText}
            style={[textStyle(theme, { color: 'heading' }), styles.input]}
          />
          {status === 'searching' && (
            <ActivityIndicator aria-label="Searching" color={theme.colors.accent} />
          )}
        </View>

        {status === 'idle' && (
          <Text variant="caption" align="center">
            Type at least two letters. Add the country or region to narrow it down.
          </Text>
        )}
        {status === 'offline' && <Notice glyph={WifiSlashIcon} title="Search needs a connection" />}
        {status === 'empty' && (
          <Notice
            glyph={MagnifyingGlassIcon}
            title="No matching places"
            message="Check the spelling, or try a larger town nearby."
          />
        )}
        {status === 'failed' && (
          <Notice glyph={CloudSlashIcon} title="The search didn't go through">
            <Button label="Retry" onPress={retry} />
          </Notice>
        )}
        {results.length > 0 && (
          <Rows>
            {results.map((result, index) => (
              <Row
                key={index}
                label={result.name}
                caption={regionOf(result, results)}
                onPress={() => choose(result)}
              />
            ))}
          </Rows>
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  // The field's own border marks the focus.
  input: { flex: 1, minWidth: 0, minHeight: 50, outlineStyle: 'solid', outlineWidth: 0 },
}));
