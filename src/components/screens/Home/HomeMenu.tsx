import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

export function HomeMenu(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow icon="stats-chart" label="History" onPress={() => navigation.navigate('History')} />
      <ListRow
        icon="settings-sharp"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </RowGroup>
  );
}
