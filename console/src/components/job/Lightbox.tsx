import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Group, Text } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Media } from '../../../../src/domain/job/types';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { Timestamp } from '../Timestamp';
import classes from './Photos.module.css';

interface LightboxProps {
  photos: (Media & { url: string; title: string; label: string })[];
  /** Null closes the lightbox. */
  openPhotoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function Lightbox({
  photos,
  openPhotoId,
  onChange,
}: LightboxProps): ReactElement | null {
  const { t } = useTranslation();
  const index = photos.findIndex(({ id }) => id === openPhotoId);
  if (index < 0) {
    return null;
  }
  const { url, title, label, createdAt } = photos[index];

  function stepPhoto(offset: number): void {
    onChange(photos[(index + offset + photos.length) % photos.length].id);
  }

  return (
    <Dialog
      title={title}
      size={960}
      withCloseButton
      closeOnClickOutside
      closeButtonProps={{ size: 'lg', 'aria-label': t('common.close') }}
      onClose={() => onChange(null)}
      onKeyDown={getHotkeyHandler([
        ['ArrowLeft', () => stepPhoto(-1)],
        ['ArrowRight', () => stepPhoto(1)],
      ])}
    >
      <img src={url} alt={label} className={classes.photo} />
      <Group mt="md">
        <Text c="dimmed" flex={1}>
          <Timestamp instant={createdAt} />
        </Text>
        {photos.length > 1 && (
          <>
            <IconButton
              icon={faChevronLeft}
              label={t('job.previousPhoto')}
              onClick={() => stepPhoto(-1)}
            />
            <Text fw={600} aria-live="polite">
              {index + 1} / {photos.length}
            </Text>
            <IconButton
              icon={faChevronRight}
              label={t('job.nextPhoto')}
              onClick={() => stepPhoto(1)}
            />
          </>
        )}
      </Group>
    </Dialog>
  );
}
