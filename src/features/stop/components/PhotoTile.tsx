import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { joinDetails } from '../../../components/common/joinDetails';
import {
  Icon,
  type IconDefinition,
  Text,
  Touchable,
} from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { useMediaFile } from '../../../hooks/useMediaFile';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing, tones } from '../../../theme/tokens';
import { useDescribeUpload } from '../hooks/useDescribeUpload';

interface PhotoTileProps {
  photo: Media;
  number: number;
  onPress: (photo: Media) => void;
}

/** A square that fills the width of its parent. */
export function PhotoTile({
  photo,
  number,
  onPress,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const file = useMediaFile(photo);
  const upload = useDescribeUpload()(photo);
  return (
    <Touchable
      aria-label={joinDetails(
        [
          t('media.photos.label', { number }),
          upload.label,
          file.isError && t('media.notDownloaded'),
        ],
        ', ',
      )}
      aria-busy={file.isPending}
      onPress={() => onPress(photo)}
      style={[styles.tile, styles.photo]}
    >
      {file.isPending && <ActivityIndicator aria-hidden size={20} />}
      {file.isError && (
        <Icon icon={faCloudArrowDown} size={22} color="onSurfaceVariant" />
      )}
      {file.isSuccess && (
        <Image
          source={{ uri: file.data }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.uploadState}>
        <Icon
          icon={upload.icon}
          size={12}
          color={tones[upload.tone].foreground}
        />
      </View>
    </Touchable>
  );
}

interface AddPhotoTileProps {
  icon: IconDefinition;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function AddPhotoTile({
  icon,
  label,
  isBusy = false,
  onPress,
}: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.source]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={20} />
      ) : (
        <Icon icon={icon} size={20} color="primary" />
      )}
      <Text
        variant="labelStrong"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  photo: { backgroundColor: colors.outlineVariant, overflow: 'hidden' },
  source: {
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  uploadState: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
