import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatPercent } from '../../../domain/units/format';
import type { PickedFile } from '../../services/files';
import { colors } from '../../theme';
import { Headline, RidgeCard, ScrollBody, StepBar, Text } from '../ui';

interface Props {
  files: PickedFile[];
  /** From 0 to 1. */
  share: number;
}

export function ImportProgress({ files, share }: Props): ReactNode {
  const [first, second] = files;
  return (
    <ScrollBody>
      <RidgeCard>
        <Headline
          overline="Reading"
          title={formatPercent(share)}
          detail={
            first && !second ? first.name : formatCount(files.length, 'file')
          }
        />
        <View
          accessible
          role="progressbar"
          aria-label="Reading your files"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(share * 100)}
        >
          <StepBar steps={1} filled={share} trackColor={colors.trackOnNavy} />
        </View>
      </RidgeCard>
      <Text color="secondary">
        Your files are read on this phone. Years of activities take some
        minutes, so keep the app open. If you cancel, the sessions so far are
        kept.
      </Text>
    </ScrollBody>
  );
}
