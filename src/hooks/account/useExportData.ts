import { dayOf } from '../../../domain/calendar/days';
import { formatCount } from '../../../domain/units/format';
import { fetchExport } from '../../api/account.api';
import { useServices } from '../app/useServices';
import { useAccount } from './useAccount';
import { useSendWaiting } from './useSendWaiting';

/** Syncs, then hands all that the server holds to the share sheet. */
export function useExportData(): () => Promise<void> {
  const { confirm, shareJsonFile } = useServices();
  const { server, now } = useAccount();
  const sendWaiting = useSendWaiting();

  return async () => {
    const unsent = await sendWaiting();
    const data = await fetchExport(server);
    const isWanted =
      unsent === 0 ||
      (await confirm({
        title: 'The export isn’t complete',
        message: `It lacks ${formatCount(unsent, 'change')} that this phone could not upload.`,
        confirmLabel: 'Export anyway',
        cancelLabel: 'Cancel',
      }));
    if (isWanted) {
      await shareJsonFile(
        `ridgeward-${dayOf(now())}.json`,
        JSON.stringify(data, null, 2),
      );
    }
  };
}
