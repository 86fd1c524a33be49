import { useEffect, useRef } from 'react';

import type { CueForm } from '@/components/cue/form/useCueForm';
import { getDefaultSeriesTitle } from '@/src/plan/series/seriesTemplate';

/** Makes a default title follow the kind, so that a series of drinks is not titled "Gel". */
export function useKindTitle({ content: { kind, title }, setField }: CueForm): void {
  const previousKindRef = useRef(kind);

  useEffect(() => {
    const previousKind = previousKindRef.current;
    previousKindRef.current = kind;
    if (kind !== previousKind && title === getDefaultSeriesTitle(previousKind)) {
      setField('title', getDefaultSeriesTitle(kind));
    }
  }, [kind, title, setField]);
}
