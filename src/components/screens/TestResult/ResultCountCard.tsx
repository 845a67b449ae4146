import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { resultDraftEdited } from '../../../redux/userData/userDataSlice';
import { describeCountUnit } from '../../../services/text/testText';
import type { ResultDraft } from '../../../services/userData/schema';
import { Card } from '../../ui/Card';
import { CountStepper } from '../../ui/CountStepper';
import { Text } from '../../ui/Text';

/** So few taps may be stray touches by someone who counted aloud. */
const MAX_STRAY_TAP_COUNT = 2;

function getCorrectionHint({
  sensorCount,
  recordedCount,
  wasSensorInterrupted,
}: ResultDraft): string {
  if (sensorCount !== null && !wasSensorInterrupted)
    return `The phone counted ${sensorCount}. Please check it, and press minus or plus if it is wrong.`;
  if (recordedCount === 0) return 'Press plus to enter your number. Hold it to go faster.';
  if (recordedCount <= MAX_STRAY_TAP_COUNT)
    return 'Counted aloud? Press plus to enter your number.';
  return 'Not right? Press minus or plus.';
}

export function ResultCountCard({ draft }: { draft: ResultDraft }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Card style={{ gap: 4, paddingTop: 12 }}>
      <CountStepper
        count={draft.count}
        onChange={(count) => dispatch(resultDraftEdited({ count }))}
      />
      <Text variant="strong" align="center">
        {describeCountUnit(draft)}
      </Text>
      <Text color="secondaryText" align="center">
        {getCorrectionHint(draft)}
      </Text>
      {draft.recordedCount === 0 && draft.completedFullTime && (
        <Text color="secondaryText" align="center">
          More than halfway up at the end counts as a stand.
        </Text>
      )}
    </Card>
  );
}
