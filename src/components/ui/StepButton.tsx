import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useHoldRepeat } from '../../hooks/useHoldRepeat';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { PRESS_RETENTION_OFFSET } from './Touchable';

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  isDisabled?: boolean;
  onStep(): void;
}

/** Repeats while held. It skips the tremor filter, because quick presses are intended here. */
export function StepButton({
  icon,
  label,
  isDisabled = false,
  onStep,
}: StepButtonProps): ReactElement {
  const holdHandlers = useHoldRepeat(onStep, isDisabled);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      {...holdHandlers}
      style={isDisabled && { opacity: 0.4 }}
    >
      {({ pressed }) => (
        <Circle size={SIZES.stepperButton} color={pressed ? 'primary' : 'tint'}>
          <Icon name={icon} size={44} color={pressed ? 'onPrimary' : 'primary'} />
        </Circle>
      )}
    </Pressable>
  );
}
