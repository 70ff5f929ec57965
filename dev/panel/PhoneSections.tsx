import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { Button, Checkbox, Group, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  NAVIGATION_APP_IDS,
  type NavigationAppId,
} from '../../src/domain/navigationApps/navigationApps';
import { navigationApps } from '../../src/i18n/en/navigationApps';
import { sendCommand } from '../controls/commandChannel';
import { requestReinstall } from '../controls/reinstall';
import { switchStore } from '../controls/stores';
import { DEFAULT_SWITCHES, type Switches } from '../controls/switches';
import { ChoiceRow, Section, SwitchRow } from './controls';

const PHONE_ACTIONS = [
  { label: 'Back button', run: () => sendCommand({ type: 'pressBack' }) },
  {
    label: 'Leave and return',
    run: () => sendCommand({ type: 'leaveAndReturn' }),
  },
  {
    label: 'Incoming call',
    run: () => sendCommand({ type: 'interruptRecording' }),
  },
  { label: 'Restart app', run: () => sendCommand({ type: 'restart' }) },
  { label: 'Reinstall app', run: requestReinstall },
];

/** For the switches that the app reads only at launch. */
function setAndRestart(changes: Partial<Switches>): void {
  switchStore.setState(changes);
  sendCommand({ type: 'restart' });
}

export function PhoneSection(): ReactElement {
  const switches = useStore(switchStore);
  return (
    <Section icon={faMobileScreen} title="Phone">
      <SwitchRow
        label="Airplane mode"
        value={switches.isAirplaneMode}
        onChange={isAirplaneMode => switchStore.setState({ isAirplaneMode })}
      />
      <SwitchRow
        label="Wi-Fi"
        value={switches.isWifi}
        onChange={isWifi => switchStore.setState({ isWifi })}
      />
      <SwitchRow
        label="GPS signal"
        value={switches.position !== null}
        onChange={hasSignal =>
          switchStore.setState({
            position: hasSignal ? DEFAULT_SWITCHES.position : null,
          })
        }
      />
      <SwitchRow
        label="Storage full"
        value={switches.isStorageFull}
        onChange={isStorageFull => switchStore.setState({ isStorageFull })}
      />
      <ChoiceRow
        label="Biometrics"
        value={switches.biometricResult}
        labelsByValue={{
          success: 'Pass',
          cancelled: 'Cancel',
          failed: 'Fail',
          unavailable: 'No lock',
        }}
        onChange={biometricResult => switchStore.setState({ biometricResult })}
      />
      <ChoiceRow
        label="System"
        value={switches.operatingSystem}
        labelsByValue={{ android: 'Android', ios: 'iOS' }}
        onChange={operatingSystem => setAndRestart({ operatingSystem })}
      />
      <ChoiceRow
        label="Text size"
        value={switches.textSize}
        labelsByValue={{ normal: '100%', large: '150%', largest: '200%' }}
        onChange={textSize => setAndRestart({ textSize })}
      />
      <Group gap={6} mt={4}>
        {PHONE_ACTIONS.map(({ label, run }) => (
          <Button key={label} variant="light" size="xs" onClick={run}>
            {label}
          </Button>
        ))}
      </Group>
    </Section>
  );
}

export function NavigationAppsSection(): ReactElement {
  const { installedNavigationApps } = useStore(switchStore);
  return (
    <Section icon={faLocationArrow} title="Installed navigation apps">
      <Checkbox.Group
        value={installedNavigationApps}
        onChange={appIds =>
          switchStore.setState({
            installedNavigationApps: appIds as NavigationAppId[],
          })
        }
      >
        <SimpleGrid cols={2} spacing="xs">
          {NAVIGATION_APP_IDS.map(appId => (
            <Checkbox
              key={appId}
              radius="sm"
              value={appId}
              label={navigationApps.names[appId]}
            />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
    </Section>
  );
}
