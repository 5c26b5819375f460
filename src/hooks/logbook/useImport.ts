import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../services/files';
import {
  importFiles,
  type ImportReport,
} from '../../stores/imports/importFiles';
import { useAccount } from '../account/useAccount';
import { useServices } from '../app/useServices';

type Stage =
  | { stage: 'reading'; share: number }
  | { stage: 'done'; report: ImportReport; wasStopped: boolean }
  | { stage: 'failed' };

/** Imports the files for as long as the screen is open. */
export function useImport(files: PickedFile[]): Stage & { stop: () => void } {
  const account = useAccount();
  const { readFilePiece, forgetPickedFiles, keepAwake, vibrate } =
    useServices();
  const [stage, setStage] = useState<Stage>({ stage: 'reading', share: 0 });
  const running = useRef<AbortController>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    const isStopped = (): boolean => controller.signal.aborted;
    const letSleep = keepAwake();
    running.current = controller;

    importFiles(account, {
      files,
      readFilePiece,
      isStopped,
      onProgress: share => setStage({ stage: 'reading', share }),
    })
      .then(report => {
        forgetPickedFiles();
        setStage({ stage: 'done', report, wasStopped: isStopped() });
        if (report.added.length > 0) {
          vibrate('success');
        }
      })
      .catch(() => setStage({ stage: 'failed' }))
      .finally(letSleep);
    return () => controller.abort();
  }, [account, files, readFilePiece, forgetPickedFiles, keepAwake, vibrate]);

  return { ...stage, stop: () => running.current?.abort() };
}
