import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { playNumberCue } from '../../../redux/cues/cueThunks';
import { resultDraftEdited } from '../../../redux/userData/userDataSlice';
import { formatQuantity } from '../../../services/text/quantities';
import type { ResultDraft } from '../../../services/userData/schema';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function ResultNotices({ draft }: { draft: ResultDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { count, recordedCount, doubleTapCount } = draft;
  const lowerCount = recordedCount - doubleTapCount;

  function applyLowerCount(): void {
    dispatch(resultDraftEdited({ count: lowerCount }));
    dispatch(playNumberCue(lowerCount));
  }

  return (
    <>
      {doubleTapCount > 0 && count === recordedCount && (
        <Notice
          tone="warning"
          title="Possible double taps"
          message={`${formatQuantity(doubleTapCount, 'tap')} came very soon after another.`}
        >
          <Button label={`Use ${lowerCount} instead`} variant="outline" onPress={applyLowerCount} />
        </Notice>
      )}
      {draft.wasSensorInterrupted && (
        <Notice
          tone="warning"
          title="The phone could not count the whole test"
          message="Please check the number before you save."
        />
      )}
      {!draft.completedFullTime && (
        <Notice
          tone="info"
          title="Stopped early"
          message={
            draft.retestPlanId
              ? 'You can save it. Day 30 stays open until you do the full 30 seconds.'
              : 'That is fine. You can still save this result.'
          }
          isStatic
        />
      )}
    </>
  );
}
