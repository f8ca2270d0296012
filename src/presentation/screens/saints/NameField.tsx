import { useEffect } from 'react';
import type { ComponentProps } from 'react';

import { getSearchIndex } from '../../../core/saints/searchIndex';
import { TextField } from '../../components/TextField';

/** A field whose text is looked up in the search index, which it builds before the first keystroke. */
export function NameField(props: ComponentProps<typeof TextField>) {
  useEffect(() => {
    // The timer lets the screen appear first.
    const timerId = setTimeout(getSearchIndex);
    return () => clearTimeout(timerId);
  }, []);

  // Automatic correction would replace church names with civil ones.
  return (
    <TextField
      icon="search"
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      {...props}
    />
  );
}
