import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import type { SessionDraft } from '../../../services/userData/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FocusedTitle } from '../../ui/FocusedTitle';
import { Screen } from '../../ui/Screen';

export interface SessionStepProps {
  session: SessionDraft;
  onFinishEarly(): void;
}

interface SessionStepScreenProps extends ComponentProps<typeof Screen> {
  title: string;
  session: SessionDraft;
}

/** A screen with the Leave button and one progress segment per set. */
export function SessionStepScreen({
  title,
  session,
  children,
  ...screenProps
}: SessionStepScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const confirmedSetCount = session.repsDone.length;
  return (
    <Screen
      {...screenProps}
      backAction={{ label: 'Leave', icon: 'close', onPress: navigation.goBack }}
    >
      <FocusedTitle>{title}</FocusedTitle>
      <View
        accessible
        role="img"
        aria-label={`${confirmedSetCount} of ${session.sets} sets done`}
        style={styles.segments}
      >
        {Array.from({ length: session.sets }, (_, setIndex) => (
          <View
            key={setIndex}
            style={[
              styles.segment,
              { backgroundColor: setIndex < confirmedSetCount ? colors.primary : colors.tint },
            ]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 8 },
  segment: { flex: 1, height: 12, borderRadius: 6 },
});
