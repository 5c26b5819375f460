import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { isAuthorOf } from '../../../domain/places/authorKey';
import type { Place } from '../../../domain/places/place';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useIsModerator } from '../../hooks/places/useIsModerator';
import { HideForm } from '../Moderation/HideForm';
import { IconButton, Sheet } from '../ui';
import { PlaceMenuRows } from './PlaceMenuRows';
import { ReportForm } from './ReportForm';

/** What a member can do with a place. Visitors get no menu. */
export function PlaceMenu({ place }: { place: Place }): ReactNode {
  const account = useOptionalAccount();
  // Asked before the sheet opens, so that no row appears under a thumb.
  const isModerator = useIsModerator();
  const [content, setContent] = useState<'menu' | 'report' | 'hide'>();
  const titles = {
    menu: place.name,
    report: 'Report this place',
    hide: `Hide ${place.name}?`,
  };

  function close(): void {
    setContent(undefined);
  }

  if (!account) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        variant="floating"
        onPress={() => setContent('menu')}
      />
      {content && (
        <Sheet title={titles[content]} onClose={close}>
          {content === 'menu' && (
            <PlaceMenuRows
              place={place}
              isAuthor={isAuthorOf(place, account.uid)}
              isModerator={isModerator}
              onOpenForm={setContent}
              onClose={close}
            />
          )}
          {content === 'report' && (
            <ReportForm placeId={place.id} onSent={close} />
          )}
          {content === 'hide' && (
            <HideForm
              place={place}
              suggested={place.hiddenFor}
              onClose={close}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
