import { useState, type ReactNode } from 'react';
import { formatNumber } from '../../../domain/units/format';
import { Button, RowGroup } from '../ui';

const FIRST_ROWS = 4;
const MORE_ROWS = 50;

interface Props<Item> {
  title: string;
  items: Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** The first rows of a list that may have thousands, and more on request. */
export function LongGroup<Item>({
  title,
  items,
  renderRow,
}: Props<Item>): ReactNode {
  const [shown, setShown] = useState(FIRST_ROWS);
  const more = Math.min(MORE_ROWS, items.length - shown);

  return (
    items.length > 0 && (
      <RowGroup title={`${title} · ${formatNumber(items.length)}`}>
        {items.slice(0, shown).map(renderRow)}
        {more > 0 && (
          <Button
            variant="quiet"
            label={`Show ${more} more`}
            onPress={() => setShown(shown + more)}
          />
        )}
      </RowGroup>
    )
  );
}
