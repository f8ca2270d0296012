import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { validateMySaint } from '../../../core/saints/mySaint';
import type { MySaintDraft } from '../../../core/saints/mySaint';
import { useDependencies } from '../../hooks/useDependencies';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteMySaint, saveMySaint, selectMySaints } from '../../store/mySaintsSlice';

const EDITABLE_FIELDS = ['saintId', 'personLabel', 'relation'] as const;

/** The draft of a new or stored entry. The screen closes only after a write succeeds or the user discards the draft. */
export function useMySaintForm({ entryId, saintId = '' }: { entryId?: string; saintId?: string }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { createUuid } = useDependencies();
  const entries = useAppSelector(selectMySaints);
  const [initialDraft] = useState<MySaintDraft>(
    () =>
      entries.find(({ id }) => id === entryId) ?? {
        id: createUuid(),
        saintId,
        personLabel: '',
        relation: 'family',
      },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isWritten, setIsWritten] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const isEdited = EDITABLE_FIELDS.some((field) => draft[field] !== initialDraft[field]);
  usePreventRemove(isEdited && !isWritten, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isWritten) navigation.goBack();
  }, [isWritten, navigation]);

  const [error = null] = validateMySaint(draft, entries);

  return {
    draft,
    initialDraft,
    error: isSubmitted || error === 'labelTooLong' ? error : null,
    isDiscardPending: blockedAction !== null,
    updateDraft: (changes: Partial<MySaintDraft>) =>
      setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    saveDraft: () => {
      setIsSubmitted(true);
      if (error === null) void dispatch(saveMySaint(draft)).then(setIsWritten);
    },
    deleteEntry: () => void dispatch(deleteMySaint(draft.id)).then(setIsWritten),
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
