import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectPlans } from '../../../redux/userData/userDataSelectors';
import { testDeleted } from '../../../redux/userData/userDataSlice';
import { formatQuantity } from '../../../services/text/quantities';
import type { TestResult } from '../../../services/userData/schema';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function DeleteTestDialog({
  test,
  onCancel,
}: {
  test: TestResult;
  onCancel(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const startedPlans = useAppSelector(selectPlans).filter(
    (plan) => plan.baselineTestId === test.id,
  );
  const lostDayCount = startedPlans.reduce((sum, plan) => sum + plan.days.length, 0);
  const deletesPlan = startedPlans.length > 0;
  const planNoun = startedPlans.length > 1 ? `${startedPlans.length} plans` : 'plan';
  const sentences = [
    deletesPlan &&
      `This also deletes the ${planNoun} that started from it, with ${formatQuantity(lostDayCount, 'recorded day')}. Your other tests stay.`,
    test.kind === 'retest' && 'The plan that it finished stays finished, without the comparison.',
    'This cannot be undone.',
  ];

  return (
    <ConfirmDialog
      title={deletesPlan ? `Delete this test and its ${planNoun}?` : 'Delete this test?'}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={deletesPlan ? `Delete test and ${planNoun}` : 'Yes, delete'}
      cancelLabel="Keep it"
      isDestructive
      onConfirm={() => dispatch(testDeleted({ testId: test.id }))}
      onCancel={onCancel}
    />
  );
}
