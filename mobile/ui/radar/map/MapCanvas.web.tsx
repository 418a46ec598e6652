import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';

import { logBaseMapFailure } from './failures';
import { type CanvasProps, RETRY_MAP_MS } from './plan';
import { openingView } from './view';
import { preload } from './web-files';
import type { WebMap } from './web-map';

export function MapCanvas({ ref, ...props }: CanvasProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<WebMap>(undefined);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let retry: ReturnType<typeof setTimeout>;
    const fail = (cause: unknown): void => {
      logBaseMapFailure(cause);
      latest().onEvent({ type: 'mapFailed' });
    };
    const open = (): void => {
      import('./web-map')
        .then(
          ({ createWebMap }) => {
            if (container.current) map.current = createWebMap(container.current, latest());
          },
          (cause: unknown) => {
            fail(cause);
            if (container.current) retry = setTimeout(open, RETRY_MAP_MS);
          },
        )
        // No second try would bring WebGL.
        .catch(fail);
    };
    open();
    preload(openingView(latest().start));
    return () => {
      clearTimeout(retry);
      map.current?.remove();
    };
  }, []);

  useLayoutEffect(() => map.current?.update(props));

  useImperativeHandle(ref, () => ({
    moveTo: (view) => map.current?.moveTo(view),
  }));

  return <div ref={container} data-testid="rain-map" style={{ position: 'absolute', inset: 0 }} />;
}
