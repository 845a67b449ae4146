import { useEffect, type ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { selectTestById } from '../../../redux/userData/userDataSelectors';
import type { ScreenProps } from '../../navigation/routes';
import { TestEditor } from './TestEditor';

export function TestDetailScreen({
  navigation,
  route,
}: ScreenProps<'TestDetail'>): ReactElement | null {
  const currentTest = useAppSelector((state) => selectTestById(state, route.params.testId));
  const isDeleted = currentTest === undefined;
  const test = useLastDefined(currentTest);

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return test ? <TestEditor test={test} isDeleted={isDeleted} /> : null;
}
