import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { TaskButton } from '../ui/TaskButton';

export const MANAGE_SUBSCRIPTION_FAILURE = {
  title: 'The page could not be opened',
  message:
    'Open the App Store or Google Play and press the round account button at the top. Your subscription is listed there.',
};

export function ManageSubscriptionButton(): ReactElement {
  const { links } = useServices();
  return (
    <TaskButton
      label="Manage subscription"
      variant="plain"
      operation={() => links.openSubscriptionSettings()}
      failure={MANAGE_SUBSCRIPTION_FAILURE}
    />
  );
}
