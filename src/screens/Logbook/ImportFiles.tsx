import { useEffect, type ReactNode } from 'react';
import { ImportProgress } from '../../components/Import/ImportProgress';
import { ImportResults } from '../../components/Import/ImportResults';
import { SkippedFile } from '../../components/Import/SkippedFile';
import { Button, Footer, Screen, TopBar } from '../../components/ui';
import { useImport } from '../../hooks/logbook/useImport';
import type { ScreenProps } from '../../routes';
import { countIn } from '../../stores/imports/importFiles';

export function ImportFiles({
  navigation,
  route,
}: ScreenProps<'ImportFiles'>): ReactNode {
  const { files } = route.params;
  const work = useImport(files);
  const activity = work.stage === 'done' ? work.report.single : undefined;

  // It goes back to the form that asked for the file, or else opens one.
  useEffect(() => {
    if (activity) {
      navigation.popTo('SessionForm', { activity }, { merge: true });
    }
  }, [activity, navigation]);

  function showHistory(): void {
    navigation.popTo('Tabs', {
      screen: 'Progress',
      params: { section: 'history' },
    });
  }

  function body(): ReactNode {
    if (work.stage === 'failed') {
      return (
        <SkippedFile
          name="The import stopped"
          problem="The phone may be full. The sessions so far are kept, and importing the files again adds the rest."
        />
      );
    }
    if (work.stage === 'reading' || activity) {
      return (
        <>
          <ImportProgress
            files={files}
            share={work.stage === 'reading' ? work.share : 1}
          />
          <Footer>
            <Button variant="outline" label="Cancel" onPress={work.stop} />
          </Footer>
        </>
      );
    }
    const [skipped] = work.report.skipped;
    if (skipped && countIn(work.report) === 1 && !work.wasStopped) {
      return <SkippedFile {...skipped} />;
    }
    return (
      <>
        <ImportResults report={work.report} wasStopped={work.wasStopped} />
        <Footer>
          <Button label="Done" onPress={showHistory} />
        </Footer>
      </>
    );
  }

  return (
    <Screen>
      <TopBar title="Import" exit="close" />
      {body()}
    </Screen>
  );
}
