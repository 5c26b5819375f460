import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../../domain/calendar/days';
import { formatDayWithYear } from '../../../domain/calendar/format';
import {
  badgeGoals,
  type BadgeProgress,
} from '../../../domain/logbook/badgeGoals';
import type { BadgeKey } from '../../../domain/logbook/badges';
import { useRecords } from '../../hooks/account/useRecords';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, space } from '../../theme';
import { Card, Pill, StepBar, Text } from '../ui';
import { Emblem } from './Emblem';

interface Props {
  badge: BadgeKey;
  progress: BadgeProgress;
}

export function BadgeTile({ badge, progress }: Props): ReactNode {
  const { title, criterion } = badgeGoals(useUnits())[badge];
  const earned = useRecords(lists =>
    lists.badges.find(({ id }) => id === badge),
  );
  const date = earned && formatDayWithYear(dayOf(earned.earnedAt));
  const standing = date ? `Earned ${date}` : `Locked: ${progress.words}`;

  return (
    <Card
      accessible
      aria-label={`${title}. ${criterion} ${standing}`}
      style={styles.tile}
    >
      <Emblem badge={badge} size={72} isLocked={!earned} />
      <View style={styles.words}>
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text variant="meta" color="meta" align="center">
          {criterion}
        </Text>
      </View>
      {date ? (
        <Pill tone="green" icon={Check} label={date} />
      ) : (
        <>
          <View style={styles.progress}>
            <StepBar steps={1} filled={progress.share} />
            <Text variant="label" color="secondary" align="center">
              {progress.words}
            </Text>
          </View>
          <View style={styles.lock}>
            <Lock size={14} color={colors.meta} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flexGrow: 1, gap: 2 },
  progress: { alignSelf: 'stretch', gap: space.xs },
  lock: { position: 'absolute', top: space.md, right: space.md },
});
