import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { type SheetAction, showToast } from '../components/ui';
import { assertSizeLimit } from '../domain/files/byteSource';
import { MAX_STOP_LIST_MB } from '../domain/import/limits';
import { isJobFileName, MAX_JOB_FILE_MB } from '../domain/jobFile/format';
import { createTemplateCsv, describeFileError } from '../i18n/importMessages';
import type { ImportSource, MainNavigation } from '../navigation/types';
import type { ExternalDocument } from '../platform/documents';
import { StorageFullError } from '../platform/files';
import { shareTemporaryFile } from '../platform/storedFiles';
import { usePlatform, useServices } from '../services/ServicesContext';
import { getStopTableQuery } from './stopTableQuery';
import { usePermissions } from './usePermissions';
import { useSaveErrorToast } from './useSaveErrorToast';

type GetDocument = () => Promise<ExternalDocument | null>;

/** Opens a job file, or passes a readable stop list to `onStopList`. */
function useOpenDocument(
  onStopList: (source: ImportSource) => void,
): (getDocument: GetDocument) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const { platform, queryClient } = useServices();
  const { canImport, canEdit } = usePermissions();

  async function routeDocument(file: ExternalDocument): Promise<void> {
    const { name, sizeBytes } = file;
    const isJobFile = isJobFileName(name);
    assertSizeLimit(
      sizeBytes ?? 0,
      isJobFile ? MAX_JOB_FILE_MB : MAX_STOP_LIST_MB,
    );
    const path = await file.copyToTemporaryFile();
    if (isJobFile) {
      navigation.push('ImportJobFile', { path, name });
      return;
    }
    const source: ImportSource = { kind: 'file', path, name };
    try {
      await queryClient.fetchQuery(getStopTableQuery(platform.files, source));
    } catch (error) {
      await platform.files.deletePath(path);
      throw error;
    }
    onStopList(source);
  }

  return async function openDocument(getDocument) {
    if (!canImport) {
      const message = t(`stopImport.locked.${canEdit ? 'scope' : 'readOnly'}`);
      showToast({ tone: 'error', message });
      return;
    }
    try {
      const file = await getDocument();
      if (file) {
        await routeDocument(file);
      }
    } catch (error) {
      const message =
        error instanceof StorageFullError
          ? t('common.errors.storageFull')
          : describeFileError(t, error);
      showToast({ tone: 'error', message });
    }
  };
}

/**
 * Returns a function that picks a job file, or a stop list for a new job. It
 * also receives the files that other apps open, so only one screen may use it.
 */
export function useImportFile(): () => Promise<void> {
  const navigation = useNavigation<MainNavigation>();
  const { documents } = usePlatform();
  const openDocument = useOpenDocument(importSource =>
    navigation.push('NewJob', { importSource }),
  );

  const handleOpenedDocument = useEffectEvent((file: ExternalDocument) =>
    openDocument(async () => file),
  );
  useEffect(
    () => documents.watchOpenedDocuments(handleOpenedDocument),
    [documents],
  );

  return () => openDocument(() => documents.pickDocument());
}

/** Returns the actions of a job's Import sheet. */
export function useImportActions(jobId: string): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const platform = usePlatform();
  const showSaveError = useSaveErrorToast();
  const openDocument = useOpenDocument(source =>
    navigation.navigate('ImportPreview', { jobId, source }),
  );

  function shareTemplate(): Promise<void> {
    return shareTemporaryFile(
      platform,
      { name: t('stopImport.template.fileName'), mimeType: 'text/csv' },
      path => platform.files.appendBytes(path, createTemplateCsv(t)),
    );
  }

  return [
    {
      icon: faFileExcel,
      label: t('stopImport.actions.file'),
      description: t('stopImport.actions.fileHint'),
      onPress: () => openDocument(() => platform.documents.pickDocument()),
    },
    {
      icon: faPaste,
      label: t('stopImport.actions.paste'),
      description: t('stopImport.actions.pasteHint'),
      onPress: () => navigation.navigate('PasteStops', { jobId }),
    },
    {
      icon: faFileArrowDown,
      label: t('stopImport.actions.template'),
      description: t('stopImport.actions.templateHint'),
      onPress: () => shareTemplate().catch(showSaveError),
    },
  ];
}
