import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { STEPPER_HOLD_DELAY_MS, STEPPER_REPEAT_INTERVAL_MS } from '../../constants/durations';
import { SIZES } from '../../constants/theme';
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
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && isDisabled) setIsHeld(false);

  const handleRepeat = useEffectEvent(onStep);
  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => handleRepeat(), STEPPER_REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  function handleLongPress(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={STEPPER_HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={onStep}
      onLongPress={handleLongPress}
      onPressOut={() => setIsHeld(false)}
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
