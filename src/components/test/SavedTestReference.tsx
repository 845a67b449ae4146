import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../redux/userData/userDataSelectors';
import { compareWithReference, isStandardTest } from '../../services/reference/reference';
import type { TestResult } from '../../services/userData/schema';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { TextLink } from '../ui/TextLink';
import { ReferenceCard } from './ReferenceCard';

/** The comparison of a saved test, or a link to add the profile that it needs. */
export function SavedTestReference({ test }: { test: TestResult }): ReactElement | null {
  const navigation = useAppNavigation();
  const { birthYear, sex } = useAppSelector(selectSettings);
  const reference = compareWithReference(test);
  if (reference) return <ReferenceCard reference={reference} />;
  if (birthYear !== null && sex !== null) return null;
  const missingFields = [birthYear === null && 'age', sex === null && 'sex'].filter(Boolean);
  const purpose = isStandardTest(test) ? 'to compare' : 'for future tests';
  return (
    <TextLink
      label={`Add your ${missingFields.join(' and ')} ${purpose}`}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
