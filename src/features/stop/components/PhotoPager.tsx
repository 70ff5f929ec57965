import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
  useImageResolution,
} from 'react-native-zoom-toolkit';
import { Icon } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { useMediaFile } from '../../../hooks/useMediaFile';
import { spacing } from '../../../theme/tokens';

interface PageProps {
  label: string;
  frame: Size<number>;
}

/** The gallery limits panning to the size of this element. */
function FittedImage({
  uri,
  label,
  frame,
}: PageProps & { uri: string }): ReactElement {
  const { resolution = frame } = useImageResolution({ uri });
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise decode the photo at its unzoomed size.
      resizeMethod="scale"
      style={fitContainer(resolution.width / resolution.height, frame)}
    />
  );
}

function PhotoPage({
  photo,
  ...pageProps
}: PageProps & { photo: Media }): ReactElement {
  const { t } = useTranslation();
  const file = useMediaFile(photo);
  if (file.isError) {
    return <Icon icon={faCloudArrowDown} size={56} color="onSurfaceVariant" />;
  }
  return file.isSuccess ? (
    <FittedImage uri={file.data} {...pageProps} />
  ) : (
    <ActivityIndicator size="large" aria-label={t('common.loading')} />
  );
}

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: Media[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** A swipe changes the photo; a pinch or a double tap zooms. */
export function PhotoPager({
  ref,
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size<number>>(useWindowDimensions());
  return (
    <View
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.pager}
    >
      <Gallery
        // The gallery keeps its index, which is stale once the list changes.
        key={photos.map(({ id }) => id).join()}
        ref={ref}
        data={photos}
        keyExtractor={({ id }) => id}
        initialIndex={index}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        renderItem={(photo, photoIndex) => (
          <View aria-hidden={photoIndex !== index}>
            <PhotoPage
              photo={photo}
              frame={frame}
              label={t('media.photos.label', { number: photoIndex + 1 })}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
