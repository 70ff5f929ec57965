import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components/ui';
import type { PhotoSource } from '../types';

const APPEARANCES = {
  camera: { icon: faCamera, label: 'takePhoto', deniedTitle: 'cameraDenied' },
  library: {
    icon: faImages,
    label: 'choosePhoto',
    deniedTitle: 'photosDenied',
  },
} as const;

interface PhotoSourceButtonProps {
  kind: keyof typeof APPEARANCES;
  source: PhotoSource;
  variant?: 'filled' | 'tonal';
}

/** A denied permission replaces the button with a link to Settings. */
export function PhotoSourceButton({
  kind,
  source,
  variant = 'tonal',
}: PhotoSourceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { icon, label, deniedTitle } = APPEARANCES[kind];
  return source.isDenied ? (
    <Banner
      tone="neutral"
      icon={icon}
      title={t(`stopImport.scan.${deniedTitle}`)}
      action={{ label: t('common.openSettings'), onPress: source.openSettings }}
    />
  ) : (
    <Button
      variant={variant}
      icon={icon}
      label={t(`stopImport.scan.${label}`)}
      onPress={source.openSource}
    />
  );
}
