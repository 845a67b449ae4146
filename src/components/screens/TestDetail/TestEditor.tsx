import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectIsSaved } from '../../../redux/persistence/persistenceSlice';
import { testEdited } from '../../../redux/userData/userDataSlice';
import { formatDate } from '../../../services/text/dates';
import { formatQuantity } from '../../../services/text/quantities';
import {
  describeCountUnit,
  listTestConditions,
  TEST_KIND_LABELS,
} from '../../../services/text/testText';
import type { TestResult } from '../../../services/userData/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { HandUseToggle } from '../../test/HandUseToggle';
import { SavedTestReference } from '../../test/SavedTestReference';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { CountStepper } from '../../ui/CountStepper';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DeleteTestDialog } from './DeleteTestDialog';

function describeEntry({ count, usedHands }: Pick<TestResult, 'count' | 'usedHands'>): string {
  return `${formatQuantity(count, 'stand')}${usedHands ? ' with hands' : ''}`;
}

export function TestEditor({
  test,
  isDeleted,
}: {
  test: TestResult;
  isDeleted: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSaved = useAppSelector(selectIsSaved);
  const [count, setCount] = useState(test.count);
  const [usedHands, setUsedHands] = useState(test.usedHands);
  const [wasEdited, setWasEdited] = useState(false);
  const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null);
  const hasChanges = count !== test.count || usedHands !== test.usedHands;
  const details = [
    formatDate(test.takenAt, 'time'),
    TEST_KIND_LABELS[test.kind],
    ...listTestConditions(test),
  ];

  function handleEdit(): void {
    dispatch(testEdited({ testId: test.id, count, usedHands }));
    setDialog(null);
    setWasEdited(true);
  }

  return (
    <Screen
      title={formatDate(test.takenAt, 'longWithYear')}
      subtitle={details.filter(Boolean).join('. ')}
      backAction={{ onPress: navigation.goBack }}
      primaryAction={
        hasChanges ? { label: 'Save changes', onPress: () => setDialog('edit') } : undefined
      }
    >
      <Card style={{ gap: 4, paddingTop: 12 }}>
        <CountStepper count={count} onChange={setCount} />
        <Text variant="strong" align="center">
          {describeCountUnit({ ...test, count })}
        </Text>
      </Card>
      {wasEdited && isSaved && !hasChanges && (
        <Notice tone="success" title="Your change is saved." />
      )}
      <HandUseToggle usedHands={usedHands} onChange={setUsedHands} />
      <SavedTestReference test={{ ...test, count, usedHands }} />
      <Button
        label="Start a plan from this test"
        variant="outline"
        isDisabled={hasChanges}
        onPress={() => navigation.navigate('PlanOffer', { testId: test.id, isNewResult: false })}
      />
      <Button
        label="Delete this test"
        variant="plainDanger"
        icon="trash-outline"
        onPress={() => setDialog('delete')}
      />
      <DiscardChangesDialog hasChanges={hasChanges && !isDeleted} />
      {dialog === 'edit' && (
        <ConfirmDialog
          title="Change this result?"
          message={`From ${describeEntry(test)} to ${describeEntry({ count, usedHands })}.`}
          confirmLabel="Yes, change it"
          cancelLabel="Cancel"
          onConfirm={handleEdit}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && !isDeleted && (
        <DeleteTestDialog test={test} onCancel={() => setDialog(null)} />
      )}
    </Screen>
  );
}
