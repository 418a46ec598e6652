import { createContext, type ReactNode, use, useState } from 'react';

import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';

import { ReadingSheet } from './ReadingSheet';

const OpenReading = createContext((_reading: Reading): void => {});

export function useOpenReading(): (reading: Reading) => void {
  return use(OpenReading);
}

interface ReadingOpenerProps {
  place: { id: string; name: string };
  present: Moment | null;
  children: ReactNode;
}

/** Lets the banner and the tiles open one sheet, without their page rendering again. */
export function ReadingOpener({ place, present, children }: ReadingOpenerProps): ReactNode {
  const [open, setOpen] = useState<Reading | null>(null);
  return (
    <OpenReading value={setOpen}>
      {children}
      {open && present && (
        <ReadingSheet first={open} place={place} present={present} onClose={() => setOpen(null)} />
      )}
    </OpenReading>
  );
}
