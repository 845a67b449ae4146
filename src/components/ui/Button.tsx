import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ACTIVATION_DELAY_MS } from '../../constants/durations';
import { SIZES, type ColorName } from '../../constants/theme';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { content: 'onPrimary', fill: 'primary' },
  accent: { content: 'onAccent', fill: 'accent' },
  danger: { content: 'onDanger', fill: 'danger' },
  outline: { content: 'primary', border: 'primary' },
  outlineOnHero: { content: 'onHero', border: 'onHero' },
  plain: { content: 'primary' },
  plainDanger: { content: 'danger' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses just after mounting, which were aimed at what the button has replaced. */
  hasActivationDelay?: boolean;
}

function getDisabledAppearance({ fill, border }: Appearance): Appearance {
  return { content: 'secondaryText', fill: fill && 'disabled', border: border && 'divider' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  hasActivationDelay = false,
}: ButtonProps): ReactElement {
  const { colors, isStacked } = useTheme();
  const isActivated = useHasElapsed(hasActivationDelay ? ACTIVATION_DELAY_MS : 0);
  const appearance: Appearance = APPEARANCES[variant];
  const { content, fill, border } = isDisabled ? getDisabledAppearance(appearance) : appearance;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy || !isActivated}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill], minHeight: SIZES.primaryButtonHeight },
        border && { borderColor: colors[border], borderWidth: 2 },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !isStacked && <Icon name={icon} color={content} />}
      <Text variant={fill ? 'button' : 'label'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: SIZES.buttonRadius,
  },
});
