import { Group, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { ActivitySection } from './ActivitySection';
import { CompanySection } from './CompanySection';
import { FakeServerSection } from './FakeServerSection';
import { LoginsSection } from './LoginsSection';
import { USES_FAKE_SERVER } from './panelApi';
import { PermissionsSection } from './PermissionsSection';
import { NavigationAppsSection, PhoneSection } from './PhoneSections';
import { ResetDemoButton } from './ResetDemoButton';
import { SamplesSection } from './SamplesSection';

export function Panel(): ReactElement {
  return (
    <main className="panel">
      <Group justify="space-between" wrap="nowrap" mb="md">
        <div>
          <Title order={1} fz="xl">
            Dev panel
          </Title>
          <Text size="sm" c="dimmed">
            Controls the preview phone and the demo company
          </Text>
        </div>
        <ResetDemoButton />
      </Group>
      <div className="panel-sections">
        <LoginsSection />
        {USES_FAKE_SERVER && <FakeServerSection />}
        <CompanySection />
        <SamplesSection />
        <PhoneSection />
        <ActivitySection />
        <PermissionsSection />
        <NavigationAppsSection />
      </div>
    </main>
  );
}
