import { useState } from 'react';
import { dayOf } from '../../../domain/calendar/days';
import { formatCount } from '../../../domain/units/format';
import { fetchExport, type DataExport } from '../../api/account.api';
import { exportArchive } from '../../stores/exportArchive';
import { useServices } from '../app/useServices';
import { usePhotoCache } from '../photos/usePhotoCache';
import { useAccount } from './useAccount';
import { useSendWaiting } from './useSendWaiting';

interface DataExporter {
  /** Syncs, then hands all that the server holds to the share sheet. */
  exportData(): Promise<void>;
  /** While photos are being gathered: "Photo 3 of 40". */
  progress?: string;
}

export function useExportData(): DataExporter {
  const { confirm, shareFile, keepAwake } = useServices();
  const { server, now } = useAccount();
  const photos = usePhotoCache();
  const sendWaiting = useSendWaiting();
  const [progress, setProgress] = useState<string>();

  async function shareWithPhotos(
    name: string,
    data: DataExport,
  ): Promise<void> {
    const allowSleep = keepAwake();
    try {
      const content = exportArchive(data, photos, done =>
        setProgress(`Photo ${done} of ${data.photos.length}`),
      );
      await shareFile({
        name: `${name}.zip`,
        mimeType: 'application/zip',
        content,
      });
    } finally {
      allowSleep();
      setProgress(undefined);
    }
  }

  async function share(data: DataExport): Promise<void> {
    const name = `ridgeward-${dayOf(now())}`;
    const arePhotosWanted =
      data.photos.length > 0 &&
      (await confirm({
        title: `Include your ${formatCount(data.photos.length, 'photo')}?`,
        message:
          'With photos the export is a ZIP file. Those that aren’t on this phone are downloaded first.',
        confirmLabel: 'Include photos',
        cancelLabel: 'Without photos',
      }));
    if (arePhotosWanted) {
      return shareWithPhotos(name, data);
    }
    const content = JSON.stringify(data, null, 2);
    return shareFile({
      name: `${name}.json`,
      mimeType: 'application/json',
      content,
    });
  }

  async function exportData(): Promise<void> {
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
      await share(data);
    }
  }

  return { exportData, progress };
}
