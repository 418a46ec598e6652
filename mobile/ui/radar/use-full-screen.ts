import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While it is on, the tab bar is hidden and Android's Back switches it off. */
export function useFullScreen(): [boolean, (on: boolean) => void] {
  const [on, setOn] = useState(false);
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ tabBarStyle: on ? { display: 'none' } : undefined });
      if (!on || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setOn(false);
        return true;
      });
      return () => back.remove();
    }, [navigation, on]),
  );

  return [on, setOn];
}
