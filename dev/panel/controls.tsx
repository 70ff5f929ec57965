import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import {
  Button,
  CopyButton,
  Group,
  Paper,
  SegmentedControl,
  Stack,
  Switch,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  icon: IconDefinition;
  title: string;
  children: ReactNode;
}

export function Section({ icon, title, children }: SectionProps): ReactElement {
  return (
    <Paper
      component="section"
      aria-label={title}
      withBorder
      radius="lg"
      p="lg"
      mb="lg"
    >
      <Group gap="sm" mb="sm">
        <ThemeIcon variant="light" radius={8}>
          <FontAwesomeIcon icon={icon} size="sm" />
        </ThemeIcon>
        <Title order={2} size="h3">
          {title}
        </Title>
      </Group>
      <Stack gap={8}>{children}</Stack>
    </Paper>
  );
}

export function RequestError({ error }: { error: Error }): ReactElement {
  return (
    <Text role="alert" size="sm" c="red">
      The server did not answer: {error.message}
    </Text>
  );
}

interface RowProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

export function Row({ label, hint, children }: RowProps): ReactElement {
  return (
    <Group justify="space-between" gap={4} mih={28}>
      <div>
        <Text size="sm">{label}</Text>
        {hint && (
          <Text size="xs" c="dimmed">
            {hint}
          </Text>
        )}
      </div>
      <Group gap={6}>{children}</Group>
    </Group>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchRow({
  label,
  value,
  onChange,
}: ControlProps<boolean>): ReactElement {
  return (
    <Switch
      label={label}
      labelPosition="left"
      checked={value}
      classNames={{
        body: 'switch-row',
        input: 'switch-row-input',
        label: 'switch-row-label',
      }}
      onChange={event => onChange(event.currentTarget.checked)}
    />
  );
}

export function ChoiceRow<Value extends string>({
  label,
  value,
  labelsByValue,
  onChange,
}: ControlProps<Value> & {
  labelsByValue: Record<Value, string>;
}): ReactElement {
  const options = Object.entries<string>(labelsByValue).map(
    ([optionValue, optionLabel]) => ({
      value: optionValue,
      label: optionLabel,
    }),
  );
  return (
    <Row label={label}>
      <SegmentedControl
        aria-label={label}
        size="xs"
        styles={{ label: { padding: '4px 10px' } }}
        data={options}
        value={value}
        onChange={selectedValue => onChange(selectedValue as Value)}
      />
    </Row>
  );
}

export function CopyableText({ text }: { text: string }): ReactElement {
  return (
    <CopyButton value={text}>
      {({ copied, copy }) => (
        <Button
          aria-label={`Copy ${text}`}
          variant="default"
          size="xs"
          rightSection={
            <FontAwesomeIcon icon={copied ? faCheck : faCopy} opacity={0.5} />
          }
          onClick={copy}
        >
          {text}
        </Button>
      )}
    </CopyButton>
  );
}
