import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { ScrollArea, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Activity } from '../controls/activity';
import { activityStore } from '../controls/stores';
import { Section } from './controls';

const LABELS_BY_KIND: Record<Activity['kind'], string> = {
  openedUrl: 'Opened',
  openedSettings: 'Opened the phone’s settings',
  copiedText: 'Copied',
  sharedFile: 'Shared',
  biometricPrompt: 'Biometric prompt',
  haptic: 'Haptic feedback',
  crash: 'Crash report',
};

export function ActivitySection(): ReactElement {
  const { activities } = useStore(activityStore);
  return (
    <Section icon={faListUl} title="Activity">
      <ScrollArea h={112} type="auto">
        {activities.length === 0 && (
          <Text size="sm" c="dimmed">
            Links that the app opens, text that it copies and files that it
            shares appear here.
          </Text>
        )}
        {activities.toReversed().map(({ id, kind, detail }) => (
          <Text key={id} size="sm" mb={4} style={{ overflowWrap: 'anywhere' }}>
            <b>{LABELS_BY_KIND[kind]}</b> {detail}
          </Text>
        ))}
      </ScrollArea>
    </Section>
  );
}
