import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../../api/client';
import { Text } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import { StorageFullError } from '../../../platform/files';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';
import { InlineAction } from './InlineAction';

const UPLOAD_ERROR_CODES = [
  'unreachable',
  'media_not_allowed',
  'media_too_large',
  'unsupported_media',
] as const;

interface FailureRowProps {
  title?: string;
  message: string;
  /** The retry action. */
  children: ReactNode;
}

function FailureRow({
  title,
  message,
  children,
}: FailureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible role="alert" style={styles.texts}>
        {title ? (
          <Text variant="captionStrong" color="error">
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface UploadFailureProps {
  jobId: string;
  /** Failed items that have the same `uploadErrorCode`. */
  items: Media[];
  title?: string;
}

export function UploadFailure({
  jobId,
  items,
  title,
}: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { media } = useServices();
  const { canAddMedia } = usePermissions();
  const showSaveError = useSaveErrorToast();
  const errorCode =
    UPLOAD_ERROR_CODES.find(code => code === items[0].uploadErrorCode) ??
    'other';

  function retryUploads(): void {
    Promise.all(items.map(({ id }) => media.retryUpload(jobId, id))).catch(
      showSaveError,
    );
  }

  return (
    <FailureRow title={title} message={t(`media.uploadError.${errorCode}`)}>
      {canAddMedia && (
        <InlineAction
          label={t('media.retry')}
          aria-label={t('media.retryUpload')}
          onPress={retryUploads}
        />
      )}
    </FailureRow>
  );
}

function describeDownloadError(t: TFunction, error: unknown): string {
  if (error instanceof StorageFullError) {
    return t('common.errors.storageFull');
  }
  return error instanceof ApiError && error.code === 'media_not_uploaded'
    ? t('media.downloadError.notUploaded')
    : t('media.downloadError.unreachable');
}

/** `file` is the failed result of `useMediaFile`. */
export function DownloadFailure({
  file,
}: {
  file: UseQueryResult<string>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureRow message={describeDownloadError(t, file.error)}>
      <InlineAction
        label={t('media.retry')}
        aria-label={t('media.retryDownload')}
        onPress={file.refetch}
      />
    </FailureRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
