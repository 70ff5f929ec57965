import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Menu, Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AdminProfile, useSignOut } from '../api/session';
import { MemberAvatar } from '../components/MemberLabel';
import { useToast } from '../hooks/useToast';
import { PreferenceMenuItems } from './PreferenceMenuItems';
import classes from './Sidebar.module.css';

export function AccountMenu({ admin }: { admin: AdminProfile }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const toast = useToast();
  return (
    <Menu position="top-start" width={224}>
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <VisuallyHidden>{t('shell.account')}</VisuallyHidden>
          <MemberAvatar name={admin.name} />
          <div className={classes.details}>
            <Text fw={600} lh="xs" truncate>
              {admin.name}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {admin.email}
            </Text>
          </div>
          <span className={classes.accountIcon}>
            <FontAwesomeIcon icon={faEllipsisVertical} />
          </span>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <PreferenceMenuItems />
        <Menu.Divider />
        <Menu.Item
          rightSection={
            <FontAwesomeIcon icon={faArrowRightFromBracket} size="sm" />
          }
          onClick={() =>
            signOut.mutate(undefined, { onError: toast.showError })
          }
        >
          {t('shell.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
