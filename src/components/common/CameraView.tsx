import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageFullError } from '../../platform/files';
import type { CameraHandle } from '../../platform/photos';
import { usePlatform } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Button, IconButton, showToast, Text, Touchable } from '../ui';

interface CameraViewProps {
  title: string;
  hint?: string;
  /** The result of `useIsScreenActive`. */
  isActive: boolean;
  /** Shown on either side of the shutter. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Receives a temporary file. The shutter is disabled until it settles. */
  onCapture: (photoPath: string) => unknown;
  onClose: () => void;
}

/** A full-screen camera. The caller obtains the camera permission first. */
export function CameraView({
  title,
  hint,
  isActive,
  leading,
  trailing,
  onCapture,
  onClose,
}: CameraViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { CameraPreview, haptics } = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function capturePhoto(camera: CameraHandle): Promise<void> {
    setIsCapturing(true);
    haptics.playFeedback('impact');
    try {
      await onCapture(await camera.capturePhoto({ isFlashEnabled }));
    } catch (error) {
      const message =
        error instanceof StorageFullError
          ? t('common.errors.storageFull')
          : t('stopImport.camera.captureFailed');
      showToast({ tone: 'error', message });
    }
    setIsCapturing(false);
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {isActive && <StatusBar barStyle="light-content" />}
      <View style={styles.topBar}>
        <IconButton
          icon={faXmark}
          color="onMedia"
          label={t('common.close')}
          onPress={onClose}
        />
        <Text
          role="heading"
          variant="title"
          color="onMedia"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          role="switch"
          aria-checked={isFlashEnabled}
          icon={faBolt}
          color={isFlashEnabled ? 'mediaBackground' : 'onMedia'}
          label={t('stopImport.camera.flash')}
          onPress={() => setIsFlashEnabled(!isFlashEnabled)}
          style={isFlashEnabled && styles.lightDisc}
        />
      </View>
      {isUnavailable ? (
        <View style={styles.error}>
          <Text role="alert" color="onMedia" align="center">
            {t('stopImport.camera.unavailable')}
          </Text>
          <Button
            label={t('common.retry')}
            onPress={() => setIsUnavailable(false)}
          />
        </View>
      ) : (
        <View style={styles.viewfinder}>
          <CameraPreview
            ref={cameraRef}
            isActive={isActive}
            onError={() => setIsUnavailable(true)}
          />
        </View>
      )}
      {hint ? (
        <Text
          variant="caption"
          color="onMedia"
          align="center"
          style={styles.hint}
        >
          {hint}
        </Text>
      ) : null}
      <View style={styles.controls}>
        <View style={styles.accessory}>{leading}</View>
        <Touchable
          aria-label={t('stopImport.camera.shutter')}
          disabled={isCapturing || isUnavailable}
          onPress={() => cameraRef.current && capturePhoto(cameraRef.current)}
          style={styles.shutter}
        >
          <View style={[styles.shutterDisc, styles.lightDisc]} />
        </Touchable>
        <View style={styles.accessory}>{trailing}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  topBar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
  viewfinder: { flex: 1, overflow: 'hidden' },
  error: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
  },
  accessory: { flex: 1, alignItems: 'center' },
  shutter: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: colors.onMedia,
  },
  shutterDisc: { width: 60, height: 60 },
  lightDisc: { borderRadius: radii.full, backgroundColor: colors.onMedia },
}));
