import '@mantine/dropzone/styles.layer.css';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createTemplateCsv } from '../../../../../src/i18n/importMessages';
import { ErrorBanner } from '../../../components/Banner';
import { IconTile } from '../../../components/IconTile';
import { saveFile } from '../../../saveFile';
import { MAX_DISPATCH_ROW_COUNT } from '../plan/settings';
import { readUpload, type Upload } from './readUpload';

export function FileDropzone({
  onRead,
}: {
  onRead: (upload: Upload) => void;
}): ReactElement {
  const { t } = useTranslation();
  const openRef = useRef<() => void>(null);
  const mutation = useMutation({ mutationFn: readUpload, onSuccess: onRead });

  function downloadTemplate(): void {
    saveFile(t('stopImport.template.fileName'), [createTemplateCsv(t)]);
  }

  return (
    <Stack gap="lg">
      <ErrorBanner error={mutation.error} />
      <Dropzone
        openRef={openRef}
        radius="lg"
        bd="2px dashed var(--color-outline)"
        py={104}
        multiple={false}
        activateOnClick={false}
        activateOnKeyboard={false}
        enablePointerEvents
        useFsAccessApi={false}
        loading={mutation.isPending}
        inputProps={{ 'aria-label': t('dispatch.steps.upload') }}
        onDrop={([file]) => mutation.mutate(file)}
      >
        <Stack align="center" gap="lg" maw={460} mx="auto" ta="center">
          <IconTile icon={faFileArrowUp} size={64} />
          <Stack gap="xs">
            <Title order={2}>{t('dispatch.upload.title')}</Title>
            <Text c="dimmed">
              {t('dispatch.upload.hint', { limit: MAX_DISPATCH_ROW_COUNT })}
            </Text>
          </Stack>
          <Group gap="sm" justify="center">
            <Button variant="default" onClick={downloadTemplate}>
              {t('stopImport.actions.template')}
            </Button>
            <Button onClick={() => openRef.current?.()}>
              {t('stopImport.actions.file')}
            </Button>
          </Group>
        </Stack>
      </Dropzone>
    </Stack>
  );
}
