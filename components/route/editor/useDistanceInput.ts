import { useEffect, useState } from 'react';

import { useFormatter } from '@/hooks/useSettings';
import { parsePosition } from '@/src/plan/positionText';
import type { RouteCursor } from '@/src/route/cursor';
import type { Route } from '@/src/route/route';

export type DistanceInput = ReturnType<typeof useDistanceInput>;

/** A typed distance. Valid text moves the cursor, and any other move of the cursor replaces the text. */
export function useDistanceInput(route: Route, cursor: RouteCursor) {
  const formatter = useFormatter();
  const [text, setText] = useState<string | null>(null);
  const result = text === null ? null : parsePosition(text, route, formatter);
  const error = result?.isValid === false ? result.message : null;

  useEffect(() => cursor.state.subscribe(() => setText(null)), [cursor]);

  function changeText(nextText: string) {
    const nextResult = parsePosition(nextText, route, formatter);
    if (nextResult.isValid) cursor.moveTo(nextResult.value);
    setText(nextText);
  }

  function finishTyping() {
    if (error === null) setText(null);
  }

  return { text, error, changeText, finishTyping };
}
