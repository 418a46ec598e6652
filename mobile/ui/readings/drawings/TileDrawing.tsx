import { memo, type ReactNode } from 'react';

import type { Summary } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { Compass } from './Compass';
import { Sparkline } from './Sparkline';
import { ToneScale } from './ToneScale';

export const DRAWING_HEIGHT = 60;

export const TileDrawing = memo(function TileDrawing({ summary }: { summary: Summary }): ReactNode {
  const { drawing } = summary;
  switch (drawing?.kind) {
    case 'curve':
      return <Sparkline summary={summary} />;
    case 'compass':
      return <Compass {...drawing} size={DRAWING_HEIGHT - SPACE.xs} />;
    case 'scale':
      return <ToneScale {...drawing} />;
    case undefined:
      return null;
  }
});
