import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ActionIcon, Group, Menu, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import logoUrl from '../theme/logo.svg';
import { PreferenceMenuItems } from './PreferenceMenuItems';
import classes from './PublicLayout.module.css';
import { RouteIllustration } from './RouteIllustration';

/** The frame of the pages that need no session. */
export function PublicLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={classes.layout}>
      <div className={classes.column}>
        <Group component="header">
          <img src={logoUrl} alt="" width={36} height={36} />
          <Text size="lg" fw={700} flex={1}>
            {t('common.appName')}
          </Text>
          <Menu position="bottom-end" width={200}>
            <Menu.Target>
              <ActionIcon
                variant="subtle"
                color="neutral"
                size="xl"
                aria-label={t('shell.preferences')}
              >
                <FontAwesomeIcon icon={faGlobe} />
              </ActionIcon>
            </Menu.Target>
            <Menu.Dropdown>
              <PreferenceMenuItems />
            </Menu.Dropdown>
          </Menu>
        </Group>
        <main className={classes.main}>
          <Outlet />
        </main>
      </div>
      <div className={classes.illustration}>
        <RouteIllustration />
      </div>
    </div>
  );
}
