import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import {
  Anchor,
  Button,
  Divider,
  Group,
  NativeSelect,
  Textarea,
} from '@mantine/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { sendCommand } from '../controls/commandChannel';
import { SAMPLE_FILES } from '../controls/sampleFiles';
import { switchStore } from '../controls/stores';
import { SAMPLE_ADDRESSES } from '../data/demo';
import { ChoiceRow, CopyableText, Section } from './controls';

function SampleFileRow({
  name,
  url,
}: {
  name: string;
  url: string;
}): ReactElement {
  return (
    <Group justify="space-between" wrap="nowrap">
      <Anchor href={url} download={name} size="sm" truncate>
        {name}
      </Anchor>
      <Button
        aria-label={`Open ${name} in the app`}
        variant="light"
        size="xs"
        flex="none"
        onClick={() => sendCommand({ type: 'openDocument', name, url })}
      >
        Open in app
      </Button>
    </Group>
  );
}

export function SamplesSection(): ReactElement {
  const switches = useStore(switchStore);
  return (
    <Section icon={faFlask} title="Samples">
      <Group gap={6}>
        {SAMPLE_ADDRESSES.map(address => (
          <CopyableText key={address} text={address} />
        ))}
      </Group>
      <Divider />
      {SAMPLE_FILES.map(file => (
        <SampleFileRow key={file.name} {...file} />
      ))}
      <NativeSelect
        label="The file picker returns"
        size="sm"
        data={[
          { value: '', label: 'A file from this computer' },
          ...SAMPLE_FILES.map(({ name }) => name),
        ]}
        value={switches.pickedSampleName ?? ''}
        onChange={event =>
          switchStore.setState({
            pickedSampleName: event.currentTarget.value || null,
          })
        }
      />
      <Textarea
        label="Text read from a photo"
        size="sm"
        autosize
        value={switches.recognizedText}
        onChange={event =>
          switchStore.setState({ recognizedText: event.currentTarget.value })
        }
      />
      <ChoiceRow
        label="Recording"
        value={switches.microphoneSource}
        labelsByValue={{ sample: 'Sample clip', computer: 'Microphone' }}
        onChange={microphoneSource =>
          switchStore.setState({ microphoneSource })
        }
      />
    </Section>
  );
}
