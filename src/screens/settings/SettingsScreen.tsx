import type { ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { TabHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { BackupSection } from '../backup/BackupSection';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DefaultsSection } from './DefaultsSection';
import { EraseSection } from './EraseSection';
import { OrganiseSection } from './OrganiseSection';

const CONTENT_STYLE = { gap: 24 };

export function SettingsScreen(): ReactElement {
  return (
    <Screen omitsBottomInset header={<TabHeader title="Settings" />}>
      <ScrollBody contentContainerStyle={CONTENT_STYLE}>
        <AppearanceSection />
        <OrganiseSection />
        <Deferred>
          <DefaultsSection />
          <BackupSection />
          <EraseSection />
          <AboutSection />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
