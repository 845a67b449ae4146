import type { ReactElement } from 'react';

import { sumStands } from '../../../services/plan/session';
import { getConfirmSetLabel } from '../../../services/text/planText';
import type { SessionDraft } from '../../../services/userData/schema';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface SessionDialogProps {
  session: SessionDraft;
  onConfirm(): void;
  onCancel(): void;
}

function describeConfirmedSets({ repsDone, sets }: SessionDraft): string {
  return `You have done ${repsDone.length} of ${sets} sets.`;
}

/** Finishing in the middle of a set leaves that set out. */
function describeOpenSet(session: SessionDraft): string | null {
  if (session.restEndsAt !== null) return null;
  const setNumber = session.repsDone.length + 1;
  return `If you did set ${setNumber}, press “Keep going”, then “${getConfirmSetLabel(session)}”.`;
}

export function FinishDayDialog({ session, ...handlers }: SessionDialogProps): ReactElement {
  const outcome =
    sumStands(session.repsDone) > 0
      ? `${describeConfirmedSets(session)} Day ${session.dayNumber} will count as half a day.`
      : `No stands are recorded yet, so day ${session.dayNumber} will wait for you.`;

  return (
    <ConfirmDialog
      {...handlers}
      title="Finish for today?"
      message={[outcome, describeOpenSet(session)].filter(Boolean).join(' ')}
      confirmLabel="Yes, finish"
      cancelLabel="Keep going"
    />
  );
}

export function LeaveSessionDialog({ session, ...handlers }: SessionDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...handlers}
      title="Leave for now?"
      message={`${describeConfirmedSets(session)} You can finish later today. If not, it counts as half a day.`}
      confirmLabel="Yes, leave"
      cancelLabel="Keep going"
    />
  );
}
