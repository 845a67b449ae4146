import type { ReactElement } from 'react';

import { sumStands } from '../../../services/plan/session';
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

export function FinishDayDialog({ session, ...handlers }: SessionDialogProps): ReactElement {
  const message =
    sumStands(session.repsDone) > 0
      ? `${describeConfirmedSets(session)} Day ${session.dayNumber} will count as half a day, and the plan moves on.`
      : `No stands are recorded yet, so day ${session.dayNumber} will wait for you. To record some, go back and press “Set done”.`;
  return (
    <ConfirmDialog
      {...handlers}
      title="Finish for today?"
      message={message}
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
