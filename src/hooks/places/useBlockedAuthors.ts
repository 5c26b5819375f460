import { useMemo } from 'react';
import { useRecords } from '../account/useRecords';

/** The keys of the authors that this member has blocked. */
export function useBlockedAuthors(): ReadonlySet<string> {
  const blocks = useRecords(lists => lists.blocks);
  return useMemo(() => new Set(blocks.map(block => block.id)), [blocks]);
}
