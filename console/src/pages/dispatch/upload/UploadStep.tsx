import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasLocationColumns } from '../../../../../src/domain/import/mapping';
import { Banner } from '../../../components/Banner';
import { StepFooter } from '../StepFooter';
import { FileDropzone } from './FileDropzone';
import { MappingTable } from './MappingTable';
import { saveMapping, type Upload } from './readUpload';

interface UploadStepProps {
  upload: Upload | null;
  /** Whether rows of `upload` have been fixed on the next step. */
  hasCorrections: boolean;
  onChange: (upload: Upload | null) => void;
  onContinue: () => void;
}

export function UploadStep({
  upload,
  hasCorrections,
  onChange,
  onContinue,
}: UploadStepProps): ReactElement {
  const { t } = useTranslation();
  if (!upload) {
    return <FileDropzone onRead={onChange} />;
  }
  const canContinue = hasLocationColumns(upload.mapping);
  return (
    <Stack gap="lg">
      {hasCorrections && (
        <Banner tone="warning">
          {t('dispatch.upload.correctionsWarning')}
        </Banner>
      )}
      <MappingTable
        upload={upload}
        onChange={mapping => onChange({ ...upload, mapping })}
      />
      <StepFooter
        summary={t(
          `stopImport.mapping.${canContinue ? 'hint' : 'needsAddress'}`,
        )}
        backLabel={t('dispatch.upload.replace')}
        onBack={() => onChange(null)}
      >
        <Button
          disabled={!canContinue}
          onClick={() => {
            saveMapping(upload);
            onContinue();
          }}
        >
          {t('dispatch.upload.submit')}
        </Button>
      </StepFooter>
    </Stack>
  );
}
