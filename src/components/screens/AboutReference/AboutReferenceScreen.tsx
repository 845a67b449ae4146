import type { ReactElement } from 'react';

import { REFERENCE_CITATION, REFERENCE_SOURCE_URL } from '../../../constants/reference';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TaskButton } from '../../ui/TaskButton';

const LINK_FAILURE = {
  title: 'The page could not be opened',
  message: 'Search the web for “CDC STEADI chair stand” to find it.',
};

export function AboutReferenceScreen({ navigation }: ScreenProps<'AboutReference'>): ReactElement {
  const { links } = useServices();
  return (
    <Screen title="About this reference" backAction={{ onPress: navigation.goBack }}>
      <Section title="What it means">
        Researchers gave this test to people aged 60 to 94 who lived at home. About three in four of
        the same age and sex reached the reference number, and one in four did fewer.
      </Section>
      <Section title="When it applies">
        You do the full 30 seconds with your arms crossed, on a straight chair with no arms and a
        seat about 17&nbsp;inches (43&nbsp;cm) high. More than halfway up at the end counts as a
        stand.
      </Section>
      <Section title="A guide only">
        It is not a diagnosis, and scores vary by 1 or 2 from day to day. Talk to your doctor if you
        are worried.
      </Section>
      <Section title="Source">{`${REFERENCE_CITATION}. The CDC is the US public health agency.`}</Section>
      <TaskButton
        label="Open the source"
        variant="outline"
        icon="open-outline"
        operation={() => links.openUrl(REFERENCE_SOURCE_URL)}
        failure={LINK_FAILURE}
      />
    </Screen>
  );
}
