import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { selectSettings } from '../../../redux/userData/userDataSelectors';
import { settingsChanged } from '../../../redux/userData/userDataSlice';
import { formatTimeOfDay } from '../../../services/text/dates';
import { Card } from '../../ui/Card';
import { Numeral } from '../../ui/Numeral';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';

const MINUTES_PER_DAY = 24 * 60;

const STEPS = [
  { minutes: 60, caption: '1 hour' },
  { minutes: 15, caption: '15 minutes' },
];

export function ReminderTimeCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const { cardContentWidth, isStacked } = useTheme();
  const { reminderHour, reminderMinute } = useAppSelector(selectSettings);

  function shiftTime(minutes: number): void {
    const minuteOfDay =
      (reminderHour * 60 + reminderMinute + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const time = { reminderHour: Math.floor(minuteOfDay / 60), reminderMinute: minuteOfDay % 60 };
    dispatch(settingsChanged(time));
    accessibility.announce(formatTimeOfDay(time.reminderHour, time.reminderMinute));
  }

  return (
    <Card>
      <View style={styles.time}>
        <Numeral
          value={formatTimeOfDay(reminderHour, reminderMinute)}
          size={Math.min(64, Math.floor(cardContentWidth / 5.4))}
        />
      </View>
      {STEPS.map(({ minutes, caption }) => {
        const captionText = (
          <Text variant="strong" align="center">
            {caption}
          </Text>
        );
        return (
          <View key={caption}>
            {isStacked && captionText}
            <View style={styles.stepper}>
              <StepButton
                icon="remove"
                label={`${caption} earlier`}
                onStep={() => shiftTime(-minutes)}
              />
              {!isStacked && captionText}
              <StepButton icon="add" label={`${caption} later`} onStep={() => shiftTime(minutes)} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center' },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
