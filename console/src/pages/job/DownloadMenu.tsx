import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button, Menu, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { createReportTemplate } from '../../../../src/i18n/reportTemplate';
import { useAdminClient } from '../../api/client';
import { useToast } from '../../hooks/useToast';
import { downloadJob, EXPORT_FORMATS, type ExportFormat } from './downloadJob';

export function DownloadMenu({ jobPath }: { jobPath: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const client = useAdminClient();
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: (format: ExportFormat) =>
      downloadJob(
        client,
        jobPath,
        format,
        createReportTemplate(i18n, formatter),
      ),
    onError: toast.showError,
  });

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="default"
          leftSection={<FontAwesomeIcon icon={faDownload} />}
          loading={mutation.isPending}
        >
          {t('job.download.action')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_FORMATS.map(format => (
          <Menu.Item key={format} onClick={() => mutation.mutate(format)}>
            {t(`job.download.${format}`)}
            <Text size="sm" c="dimmed">
              {t(`job.download.${format}Hint`)}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
