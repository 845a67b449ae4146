import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_STAND_COUNT } from '../../constants/limits';
import { SIZES } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { playNumberCue } from '../../redux/cues/cueThunks';
import { formatQuantity } from '../../services/text/quantities';
import { Numeral } from './Numeral';
import { StepButton } from './StepButton';

const MAX_NUMERAL_SIZE = 96;
const TWO_DIGIT_WIDTH_EM = 1.35;

interface CountStepperProps {
  count: number;
  onChange(count: number): void;
}

/** Edits a number of stands, and speaks each new value. */
export function CountStepper({ count, onChange }: CountStepperProps): ReactElement {
  const dispatch = useAppDispatch();
  const { cardContentWidth } = useTheme();
  const numeralWidth = cardContentWidth - 2 * SIZES.stepperButton;

  function changeCount(nextCount: number): void {
    if (nextCount < 0 || nextCount > MAX_STAND_COUNT) return;
    onChange(nextCount);
    dispatch(playNumberCue(nextCount));
  }

  return (
    <View style={styles.row}>
      <StepButton
        icon="remove"
        label="Minus one"
        isDisabled={count === 0}
        onStep={() => changeCount(count - 1)}
      />
      <View accessible aria-label={formatQuantity(count, 'stand')}>
        <Numeral
          value={count}
          size={Math.min(MAX_NUMERAL_SIZE, Math.floor(numeralWidth / TWO_DIGIT_WIDTH_EM))}
        />
      </View>
      <StepButton
        icon="add"
        label="Plus one"
        isDisabled={count === MAX_STAND_COUNT}
        onStep={() => changeCount(count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
