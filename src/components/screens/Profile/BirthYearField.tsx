import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIZES } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const LABEL = 'Year of birth';

interface BirthYearFieldProps {
  value: string;
  errorMessage: string | null;
  onChange(value: string): void;
}

export function BirthYearField({
  value,
  errorMessage,
  onChange,
}: BirthYearFieldProps): ReactElement {
  const { colors, text } = useTheme();
  const inputRef = useRef<TextInput>(null);

  // Focus scrolls the field and its message into view.
  useEffect(() => {
    if (errorMessage) inputRef.current?.focus();
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <Text variant="strong">{LABEL}</Text>
      <TextInput
        ref={inputRef}
        aria-label={LABEL}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        returnKeyType="done"
        allowFontScaling={false}
        style={[
          styles.input,
          {
            fontFamily: text.button.fontFamily,
            fontSize: text.title.fontSize,
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : colors.outline,
          },
        ]}
      />
      {errorMessage ? (
        <Notice tone="warning" title={errorMessage} />
      ) : (
        <Text color="secondaryText">Four digits, such as 1948.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  input: {
    minHeight: SIZES.primaryButtonHeight,
    paddingHorizontal: SIZES.cardPadding,
    borderWidth: 2,
    borderRadius: SIZES.buttonRadius,
  },
});
