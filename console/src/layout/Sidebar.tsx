import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import type { AdminProfile } from '../api/session';
import logoUrl from '../theme/logo.svg';
import { AccountMenu } from './AccountMenu';
import { NAVIGATION_GROUPS } from './navigationItems';
import classes from './Sidebar.module.css';

/** A sidebar at laptop widths, and a navigation rail at tablet widths. */
export function Sidebar({ admin }: { admin: AdminProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <header className={classes.sidebar}>
      <div className={classes.brand}>
        <img src={logoUrl} alt="" width={40} height={40} />
        <div className={classes.details}>
          <Text size="lg" fw={700} lh={1.25}>
            {t('common.appName')}
          </Text>
          <Text size="sm" c="dimmed" truncate>
            {admin.companyName}
          </Text>
        </div>
      </div>
      <nav className={classes.navigation}>
        {NAVIGATION_GROUPS.map(({ titleKey, items }) => (
          <div key={titleKey} className={classes.group}>
            <div className={classes.groupTitle}>{t(titleKey)}</div>
            {items.map(({ path, labelKey, icon }) => (
              <NavLink key={path} to={path} className={classes.link}>
                <FontAwesomeIcon icon={icon} className={classes.linkIcon} />
                {t(labelKey)}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <AccountMenu admin={admin} />
    </header>
  );
}
