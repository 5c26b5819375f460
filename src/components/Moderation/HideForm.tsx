import { useState, type ReactNode } from 'react';
import type { Place, ReportReason } from '../../../domain/places/place';
import { useDecide } from '../../hooks/places/useDecide';
import { ReasonChoice } from '../Places/ReasonChoice';
import { Button, Text } from '../ui';

interface Props {
  place: Place;
  suggested?: ReportReason;
  onClose: () => void;
}

export function HideForm({ place, suggested, onClose }: Props): ReactNode {
  const decide = useDecide(place);
  const [reason, setReason] = useState(suggested);

  return (
    <>
      <Text color="secondary">
        It stays off the map until a moderator restores it. Its author is told
        the reason.
      </Text>
      <ReasonChoice reason={reason} onChange={setReason} />
      <Button
        label="Hide place"
        isDisabled={!reason}
        onPress={() => decide('hide', reason).finally(onClose)}
      />
    </>
  );
}
