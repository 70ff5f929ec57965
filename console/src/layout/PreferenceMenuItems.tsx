import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Menu, useMantineColorScheme } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, selectLanguage } from '../i18n/createI18n';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function PreferenceMenuItems(): ReactElement {
  const { t, i18n } = useTranslation();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <>
      <Menu.Label>{t('shell.appearance')}</Menu.Label>
      {COLOR_SCHEMES.map(scheme => (
        <OptionItem
          key={scheme}
          label={t(`shell.colorSchemes.${scheme}`)}
          isSelected={scheme === colorScheme}
          onSelect={() => setColorScheme(scheme)}
        />
      ))}
      <Menu.Divider />
      <Menu.Label>{t('shell.language')}</Menu.Label>
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
        <OptionItem
          key={language}
          label={name}
          isSelected={language === i18n.language}
          onSelect={() => selectLanguage(i18n, language)}
        />
      ))}
    </>
  );
}

interface OptionItemProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

function OptionItem({
  label,
  isSelected,
  onSelect,
}: OptionItemProps): ReactElement {
  return (
    <Menu.Item
      aria-current={isSelected}
      rightSection={
        isSelected && (
          <FontAwesomeIcon
            icon={faCheck}
            size="sm"
            color="var(--color-primary)"
          />
        )
      }
      onClick={onSelect}
    >
      {label}
    </Menu.Item>
  );
}
