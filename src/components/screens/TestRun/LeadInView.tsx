import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectCountingMode, selectSecondsLeft } from '../../../redux/testRun/testRunSlice';
import { pluralizeNoun } from '../../../services/text/quantities';
import { PhonePlacementPicture } from '../../illustrations/PhonePlacementPicture';
import { Notice } from '../../ui/Notice';
import { Numeral } from '../../ui/Numeral';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function LeadInView({ onCancel }: { onCancel(): void }): ReactElement {
  const { pictureScale } = useTheme();
  const secondsLeft = useAppSelector(selectSecondsLeft);
  const isSensorLost = useAppSelector(selectCountingMode) === 'sensorLost';
  return (
    <Screen
      title={isSensorLost ? 'Get ready' : 'Put the phone in place'}
      backAction={{ label: 'Cancel', icon: 'close', onPress: onCancel }}
    >
      <Row
        leading={<Numeral value={secondsLeft} size={Math.round(120 * pictureScale)} isTicking />}
      >
        <Text variant="label">{`${pluralizeNoun(secondsLeft, 'second')} to get ready`}</Text>
      </Row>
      {isSensorLost ? (
        <Notice
          tone="warning"
          title="Not available"
          message="The phone cannot count this time. Count aloud, or have a helper tap the screen."
        />
      ) : (
        <>
          <PhonePlacementPicture figureHeight={190} />
          <Text variant="label">
            Leave the screen on. Sit still with your arms crossed, and wait for “Go”.
          </Text>
        </>
      )}
    </Screen>
  );
}
