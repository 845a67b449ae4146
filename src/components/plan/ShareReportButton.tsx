import type { ReactElement } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { shareReport } from '../../redux/sharing/sharingThunks';
import { TaskButton } from '../ui/TaskButton';

const FAILURE = {
  title: 'The report could not be shared',
  message: 'Check that your phone has free space, then try again.',
};

export function ShareReportButton(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TaskButton
      label="Share a report"
      variant="outline"
      icon="share-outline"
      operation={() => dispatch(shareReport())}
      failure={FAILURE}
    />
  );
}
