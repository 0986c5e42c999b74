import { applySuggestion } from '@fanoos/screenplay';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { areListsEqual } from '../../stores/areListsEqual';
import { selectSuggestions } from '../../stores/editor/editorSelectors';
import { runCommand } from '../../stores/editor/typingThunks';
import { Chip } from '../ui/Chip';

export function SuggestionChips(): ReactElement[] {
  const dispatch = useAppDispatch();
  return useAppSelector(selectSuggestions, areListsEqual).map(suggestion => (
    <Chip
      key={`${suggestion.kind}:${suggestion.label}`}
      tone="card"
      label={suggestion.label}
      onPress={() =>
        dispatch(
          runCommand((document, caret, createId) =>
            applySuggestion(document, caret, suggestion, createId),
          ),
        )
      }
    />
  ));
}
