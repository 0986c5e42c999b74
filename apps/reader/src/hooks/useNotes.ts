import type { NoteRequest, ReviewNote } from '@fanoos/api-types';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './useApi';
import { useToken } from './useToken';
import { useUnsentNotes } from './useUnsentNotes';

const NOTES_QUERY_KEY = ['notes'];
/** The poll also removes the script from a page that stays open after the review has ended. */
const POLL_INTERVAL_MS = 30_000;

export function useNotes(): UseQueryResult<ReviewNote[]> {
  const api = useApi();
  const { token } = useToken();
  return useQuery({
    queryKey: NOTES_QUERY_KEY,
    queryFn: () => api.listNotes(token),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useSendNote(): UseMutationResult<ReviewNote, Error, NoteRequest> {
  const api = useApi();
  const { token } = useToken();
  const { deleteUnsentNote } = useUnsentNotes();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: NoteRequest) => api.addNote(token, request),
    onSuccess(note) {
      queryClient.setQueryData<ReviewNote[]>(NOTES_QUERY_KEY, (notes = []) => [
        ...notes.filter(({ id }) => id !== note.id),
        note,
      ]);
      // This replaces a poll that is in flight, whose result would lack the note.
      void queryClient.invalidateQueries({ queryKey: NOTES_QUERY_KEY });
      deleteUnsentNote(note.id);
    },
  });
}
