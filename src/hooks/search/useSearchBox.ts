import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { tidyQuery } from '../../../contract/text';

const TYPING_PAUSE_MS = 300;

interface SearchBox {
  text: string;
  /** The text once typing has paused, tidied. */
  query: string;
  type(text: string): void;
  /** Fills the box and searches without waiting. */
  choose(text: string): void;
}

export function useSearchBox(): SearchBox {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');
  const settleSoon = useMemo(
    () => debounce(setSettledText, TYPING_PAUSE_MS),
    [],
  );
  useEffect(() => settleSoon.cancel, [settleSoon]);

  function type(typed: string): void {
    setText(typed);
    settleSoon(typed);
  }

  function choose(chosen: string): void {
    type(chosen);
    settleSoon.flush();
  }

  return { text, query: tidyQuery(settledText), type, choose };
}
