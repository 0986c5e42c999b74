import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { requestProposal, type Passage, type PolishMode } from '../../stores/polish/polishThunks';

type Proposal = { status: 'loading' | 'failed' } | { status: 'ready'; text: string };

const LOADING: Proposal = { status: 'loading' };

/** Requests each mode's proposal once, when that mode is first shown. */
export function useProposal(
  passage: Passage,
  mode: PolishMode,
): { proposal: Proposal; retryRequest: () => void } {
  const dispatch = useAppDispatch();
  const [proposals, setProposals] = useState<Partial<Record<PolishMode, Proposal>>>({});
  const proposal = proposals[mode];

  useEffect(() => {
    if (proposal) return;
    const setProposal = (value: Proposal): void =>
      setProposals(current => ({ ...current, [mode]: value }));
    setProposal(LOADING);
    dispatch(requestProposal(passage, mode)).then(
      text => setProposal({ status: 'ready', text }),
      () => setProposal({ status: 'failed' }),
    );
  }, [dispatch, mode, passage, proposal]);

  return {
    proposal: proposal ?? LOADING,
    retryRequest: () => setProposals(current => ({ ...current, [mode]: undefined })),
  };
}
