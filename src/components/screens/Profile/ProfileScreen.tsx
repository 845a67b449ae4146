import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectCurrentYear } from '../../../redux/time/timeSlice';
import { selectSettings } from '../../../redux/userData/userDataSelectors';
import { profileChanged } from '../../../redux/userData/userDataSlice';
import { parseBirthYear } from '../../../services/reference/profile';
import type { Profile } from '../../../services/userData/schema';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { RadioCard } from '../../ui/RadioCard';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BirthYearField } from './BirthYearField';

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Prefer not to say' },
] as const;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const dispatch = useAppDispatch();
  const stored = useAppSelector(selectSettings);
  const currentYear = useAppSelector(selectCurrentYear);
  const storedYearText = String(stored.birthYear ?? '');
  const [yearText, setYearText] = useState(storedYearText);
  const [sex, setSex] = useState(stored.sex);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasStoredProfile = stored.birthYear !== null || stored.sex !== null;

  // Leaves after the render that releases the unsaved-changes guard.
  useEffect(() => {
    if (isSubmitted) navigation.goBack();
  }, [isSubmitted, navigation]);

  function submitProfile(profile: Profile): void {
    dispatch(profileChanged(profile));
    setIsSubmitted(true);
  }

  function handleSave(): void {
    const result = parseBirthYear(yearText, currentYear);
    if (result.isValid) submitProfile({ birthYear: result.birthYear, sex });
    else setErrorMessage(result.message);
  }

  function handleYearChange(text: string): void {
    setYearText(text);
    setErrorMessage(null);
  }

  return (
    <Screen
      title="Profile"
      backAction={{ onPress: navigation.goBack }}
      primaryAction={{ label: 'Save profile', onPress: handleSave }}
    >
      <BirthYearField value={yearText} errorMessage={errorMessage} onChange={handleYearChange} />
      <View role="radiogroup" aria-label="Sex" style={{ gap: 8 }}>
        <Text variant="strong">Sex</Text>
        {SEX_OPTIONS.map(({ value, label }) => (
          <RadioCard
            key={value}
            label={label}
            isSelected={sex === value}
            onSelect={() => setSex(value)}
          />
        ))}
      </View>
      <Text color="secondaryText">
        Both are optional and stay on this phone. They let you compare a test with the published
        reference, which covers women and men aged 60 to 94.
      </Text>
      {hasStoredProfile && (
        <Button
          label="Clear profile"
          variant="plainDanger"
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
      <DiscardChangesDialog
        hasChanges={!isSubmitted && (yearText !== storedYearText || sex !== stored.sex)}
      />
      {isConfirmingClear && !isSubmitted && (
        <ConfirmDialog
          title="Clear your profile?"
          message="Your age and sex will be removed, from your tests too. The results stay."
          confirmLabel="Yes, clear it"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => submitProfile({ birthYear: null, sex: null })}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
