import type { ReactElement } from 'react';
import appConfig from '../../../app.json';
import { Card } from '../../components/layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <Card $gap={4}>
        <Text variant="bodyStrong">Cedar {appConfig.expo.version}</Text>
        <Text colour="textMuted">
          Your data never leaves this device. There is no account, no cloud and no tracking.
        </Text>
      </Card>
    </Section>
  );
}
