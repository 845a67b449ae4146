import type { ReactElement } from 'react';

import { useServices } from '../../../hooks/useServices';
import { Notice } from '../../ui/Notice';
import { TaskButton } from '../../ui/TaskButton';

const OPEN_FAILURE = {
  title: 'Settings could not be opened',
  message: 'Open the Settings app on your phone, and find Upstanding.',
};

export function PermissionNotice(): ReactElement {
  const { links } = useServices();
  return (
    <>
      <Notice
        tone="warning"
        title="Your phone is blocking reminders"
        message="In your phone’s settings for Upstanding, allow notifications. Then come back and turn the reminder on."
      />
      <TaskButton
        label="Open phone settings"
        variant="outline"
        operation={() => links.openAppSettings()}
        failure={OPEN_FAILURE}
      />
    </>
  );
}
