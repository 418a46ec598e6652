import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';

import { useTheme } from '../../kit/theme';

import type { RainMapProps } from './plan';
import type { WebMap } from './web-map';

export function RainMap({ ref, ...props }: RainMapProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<WebMap>(undefined);
  const scene = { ...props, scheme: useTheme().scheme };
  const latest = useEffectEvent(() => scene);

  useEffect(() => {
    import('./web-map')
      .then(({ createWebMap }) => {
        if (container.current) map.current = createWebMap(container.current, latest());
      })
      .catch(() => latest().onEvent({ type: 'mapFailed' }));
    return () => map.current?.remove();
  }, []);

  useLayoutEffect(() => map.current?.update(scene));

  useImperativeHandle(ref, () => ({
    zoomBy: (levels) => map.current?.zoomBy(levels),
    flyTo: (center) => map.current?.flyTo(center),
  }));

  return <div ref={container} data-testid="rain-map" style={{ position: 'absolute', inset: 0 }} />;
}
