import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether two fingers can zoom the map. A screen reader keeps that gesture for itself. */
export function useCanPinch(): boolean {
  const [hasReader, setHasReader] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setHasReader);
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setHasReader);
    return () => changes.remove();
  }, []);
  return !hasReader;
}
