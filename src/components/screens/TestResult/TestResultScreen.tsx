import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { selectActivePlan } from '../../../redux/plan/planSelectors';
import {
  selectLatestTest,
  selectResultDraft,
  selectSettings,
} from '../../../redux/userData/userDataSelectors';
import {
  resultDraftDiscarded,
  resultDraftEdited,
  resultDraftSaved,
} from '../../../redux/userData/userDataSlice';
import { compareWithReference } from '../../../services/reference/reference';
import { createTestResult } from '../../../services/standTest/testResult';
import { formatDate } from '../../../services/text/dates';
import type { ResultDraft, TestResult } from '../../../services/userData/schema';
import { openFromHome } from '../../navigation/openFromHome';
import type { Route, ScreenProps } from '../../navigation/routes';
import { HandUseToggle } from '../../test/HandUseToggle';
import { ReferenceCard } from '../../test/ReferenceCard';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Screen } from '../../ui/Screen';
import { ResultCountCard } from './ResultCountCard';
import { ResultNotices } from './ResultNotices';

function getRouteAfterSave(draft: ResultDraft, test: TestResult, hasActivePlan: boolean): Route {
  if (test.planId) return { name: 'PlanDetail', params: { planId: test.planId } };
  if (!hasActivePlan) return { name: 'PlanOffer', params: { testId: test.id, isNewResult: true } };
  return {
    name: 'TestSaved',
    params: { testId: test.id, wasRetestAttempt: draft.retestPlanId !== null },
  };
}

export function TestResultScreen({
  navigation,
  route,
}: ScreenProps<'TestResult'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const currentDraft = useAppSelector(selectResultDraft);
  const isOpen = currentDraft !== null;
  const draft = useLastDefined(currentDraft);
  const settings = useAppSelector(selectSettings);
  const latestTest = useAppSelector(selectLatestTest);
  const savedTest = latestTest?.id === draft?.id ? latestTest : undefined;
  const hasActivePlan = useAppSelector((state) => selectActivePlan(state) !== undefined);
  const [dialog, setDialog] = useState<'discard' | 'saveZero' | null>(null);

  usePreventRemove(isOpen, () => setDialog('discard'));

  useEffect(() => {
    if (isOpen) return;
    if (draft && savedTest)
      openFromHome(navigation, getRouteAfterSave(draft, savedTest, hasActivePlan));
    else navigation.popToTop();
  }, [draft, hasActivePlan, isOpen, navigation, savedTest]);

  if (!draft) return null;

  const isAwaitingCount = draft.recordedCount === 0 && draft.count === 0;
  const reference = isAwaitingCount
    ? null
    : compareWithReference(createTestResult(draft, settings));
  const saveResult = (): unknown => dispatch(resultDraftSaved());

  return (
    <Screen
      title={draft.recordedCount === 0 ? 'How many stands did you do?' : 'Your result'}
      subtitle={
        route.params.isRecovered
          ? `From ${formatDate(draft.takenAt, 'long')}. Not saved yet.`
          : undefined
      }
      primaryAction={{
        label: 'Save',
        hasActivationDelay: true,
        onPress: isAwaitingCount ? () => setDialog('saveZero') : saveResult,
      }}
      secondaryActions={
        <Button label="Discard" variant="plain" onPress={() => setDialog('discard')} />
      }
    >
      <ResultCountCard draft={draft} />
      <ResultNotices draft={draft} />

      <HandUseToggle
        usedHands={draft.usedHands}
        onChange={(usedHands) => dispatch(resultDraftEdited({ usedHands }))}
      />
      {reference && <ReferenceCard reference={reference} />}
      {isOpen && dialog === 'discard' && (
        <ConfirmDialog
          title="Discard this result?"
          message="It will not be saved. You can take the test again at any time."
          confirmLabel="Yes, discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => dispatch(resultDraftDiscarded())}
          onCancel={() => setDialog(null)}
        />
      )}
      {isOpen && dialog === 'saveZero' && (
        <ConfirmDialog
          title="Save 0 stands?"
          message="That is a fine place to start. If you did stand up, go back and press plus to enter the number."
          confirmLabel="Save 0 stands"
          cancelLabel="Go back"
          onConfirm={saveResult}
          onCancel={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
