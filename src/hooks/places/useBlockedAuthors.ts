import { useMemo } from 'react';
import { useAccount } from '../account/useAccount';
import { useRecords } from '../account/useRecords';
import { useFeedback } from '../app/useFeedback';

/** The keys of the authors that this member has blocked. */
export function useBlockedAuthors(): ReadonlySet<string> {
  const blocks = useRecords(lists => lists.blocks);
  return useMemo(() => new Set(blocks.map(block => block.id)), [blocks]);
}

export function useUnblock(): (authorKey: string) => void {
  const { records } = useAccount();
  const feedback = useFeedback();
  return authorKey => {
    records.remove('blocks', authorKey);
    feedback.succeeded('Their places are back on your map');
  };
}
