import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { Anchor, Divider, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { CONSOLE_LOGINS, TEST_LINK_CODES } from '../data/demo';
import { CopyableText, Row, Section } from './controls';
import { USES_FAKE_SERVER } from './panelApi';

function ConsoleLogins(): ReactElement {
  return (
    <>
      <Divider />
      <Row label="Console login">
        <Anchor
          href={import.meta.env.VITE_CONSOLE_URL}
          target="_blank"
          size="sm"
          fw={600}
        >
          Open console
        </Anchor>
      </Row>
      {CONSOLE_LOGINS.map(({ email, password }) => (
        <Group key={email} gap={6}>
          <CopyableText text={email} />
          <CopyableText text={password} />
        </Group>
      ))}
    </>
  );
}

export function LoginsSection(): ReactElement {
  return (
    <Section icon={faKey} title="Link codes">
      {TEST_LINK_CODES.map(({ code, purpose, memberName }) => (
        <Row key={code} label={purpose} hint={memberName}>
          <CopyableText text={code} />
        </Row>
      ))}
      {!USES_FAKE_SERVER && <ConsoleLogins />}
    </Section>
  );
}
