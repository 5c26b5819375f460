import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, mondayOf } from '../../../domain/calendar/days';
import { formatWeekday, WEEKDAY_NAMES } from '../../../domain/calendar/format';
import type { Plan } from '../../../domain/coach/plan/plan';
import { colors, radius } from '../../theme';
import { Text } from '../ui';

/** Monday to Sunday: a ring for a planned workout, and a tick for a done one. */
export function WeekStrip({ plan }: { plan: Plan }): ReactNode {
  const days = WEEKDAY_NAMES.map((name, index) => {
    const day = addDays(mondayOf(plan.today), index);
    const states = plan.workouts
      // A paused plan's days will move, so none is shown as planned.
      .filter(
        ({ date, state }) =>
          date === day && (state === 'done' || plan.cycle.state === 'active'),
      )
      .map(({ state }) => state);
    return {
      day,
      letter: name[0],
      state: states.includes('done') ? 'done' : states[0],
    };
  });
  const summary = days.flatMap(({ day, state }) =>
    state ? `${formatWeekday(day)} ${state}` : [],
  );

  return (
    <View
      accessible
      aria-label={`This week: ${summary.join(', ') || 'no workouts'}`}
      style={styles.strip}
    >
      {days.map(({ day, letter, state }) => (
        <View
          key={day}
          style={[
            styles.day,
            state === 'planned' && styles.planned,
            day === plan.today && styles.today,
            state === 'done' && styles.done,
          ]}
        >
          {state === 'done' ? (
            <Check size={14} strokeWidth={3} color={colors.white} />
          ) : (
            <Text
              variant="label"
              color={state === 'planned' ? 'text' : 'meta'}
              maxFontSizeMultiplier={1}
            >
              {letter}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  day: {
    flex: 1,
    maxWidth: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  planned: { borderWidth: 1, borderColor: colors.faint },
  today: { borderWidth: 2, borderColor: colors.orange },
  done: { backgroundColor: colors.navy },
});
