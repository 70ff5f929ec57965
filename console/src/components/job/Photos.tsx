import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Box, Group, Text, UnstyledButton } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '../../../../src/domain/job/types';
import { getMediaUrl } from '../../api/jobs';
import { Lightbox } from './Lightbox';
import classes from './Photos.module.css';

interface PhotosProps {
  memberId: string;
  stops: Stop[];
  size: number;
  /** Only the last photos get a thumbnail. The lightbox has them all. */
  maxThumbnailCount?: number;
}

export function Photos({
  memberId,
  stops,
  size,
  maxThumbnailCount = Infinity,
}: PhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photos = stops.flatMap(({ place, media }) =>
    media
      .filter(item => item.kind === 'photo')
      .map((item, index) => ({
        ...item,
        url: getMediaUrl(memberId, item),
        title: place.label,
        label: t('job.photo', { number: index + 1, name: place.label }),
      })),
  );
  if (photos.length === 0) {
    return null;
  }

  return (
    <Group gap="sm">
      {photos.slice(-maxThumbnailCount).map(({ id, remoteKey, url, label }) =>
        remoteKey ? (
          <UnstyledButton
            key={id}
            w={size}
            h={size}
            className={classes.thumbnail}
            onClick={() => setOpenPhotoId(id)}
          >
            <img src={url} alt={label} loading="lazy" />
          </UnstyledButton>
        ) : (
          <Box
            key={id}
            role="img"
            title={t('job.photoWaiting')}
            w={size}
            h={size}
            className={classes.thumbnail}
          >
            <FontAwesomeIcon icon={faCloudArrowUp} />
          </Box>
        ),
      )}
      {photos.length > maxThumbnailCount && (
        <Text size="sm" c="dimmed" fw={600}>
          +{photos.length - maxThumbnailCount}
        </Text>
      )}
      <Lightbox
        photos={photos.filter(photo => photo.remoteKey)}
        openPhotoId={openPhotoId}
        onChange={setOpenPhotoId}
      />
    </Group>
  );
}
