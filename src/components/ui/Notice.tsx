import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { color: 'tint', icon: 'information-circle' },
  success: { color: 'tint', icon: 'checkmark-circle' },
  warning: { color: 'warningSurface', icon: 'alert-circle' },
} as const;

export interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  /** Screen readers do not announce it on appearance. */
  isStatic?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  isStatic = false,
  children,
}: NoticeProps): ReactElement {
  const { isStacked } = useTheme();
  const { color, icon } = TONES[tone];

  useAnnouncement(isStatic ? null : `${title} ${message ?? ''}`.trim());

  return (
    <Card color={color} style={styles.card}>
      <View style={styles.titleRow}>
        {!isStacked && <Icon name={icon} color="text" />}
        <Text variant="strong">{title}</Text>
      </View>
      {message ? <Text>{message}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 13 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  actions: { gap: 8, marginVertical: 6 },
});
