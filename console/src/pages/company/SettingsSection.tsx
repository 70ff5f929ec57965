import { Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanySettings } from '../../api/company';
import classes from './Settings.module.css';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <Stack component="section">
      <Title order={2}>{title}</Title>
      <Paper px={20}>{children}</Paper>
    </Stack>
  );
}

interface SettingRowProps {
  /** The control in `children` must use this name as its id. */
  name: keyof CompanySettings;
  children: ReactNode;
}

export function SettingRow({ name, children }: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={classes.row}>
      <div>
        <Text component="label" htmlFor={name} fw={600}>
          {t(`company.settings.${name}.label`)}
        </Text>
        <Text size="sm" c="dimmed">
          {t(`company.settings.${name}.hint`)}
        </Text>
      </div>
      {children}
    </div>
  );
}
