import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppBar,
  Banner,
  BottomBar,
  Button,
  EmptyState,
  ListCard,
  ListSkeleton,
  Screen,
  ScreenContent,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { PhotoSourceButton } from '../components/PhotoSourceButton';
import { ScannedLineRow } from '../components/ScannedLineRow';
import type { ScanState } from '../hooks/useScannedLines';
import { getSelectedTexts } from '../scannedLines';
import type { PhotoSource, ScannedLine } from '../types';

interface ScanStopsViewProps {
  scan: ScanState;
  camera: PhotoSource;
  library: PhotoSource;
  onChangeLine: (index: number, line: ScannedLine) => void;
  onSubmit: () => void;
  onBack: () => void;
}

function ScanBody({
  scan,
  camera,
  library,
  onChangeLine,
}: ScanStopsViewProps): ReactElement {
  const { t } = useTranslation();
  if (scan.isReading) {
    return (
      <>
        <SectionHeader title={t('stopImport.scan.reading')} />
        <ListSkeleton />
      </>
    );
  }
  if (scan.lines.length === 0) {
    return (
      <EmptyState
        icon={faFileLines}
        title={t('stopImport.scan.introTitle')}
        message={t('stopImport.scan.introMessage')}
      >
        <PhotoSourceButton kind="camera" source={camera} variant="filled" />
        <PhotoSourceButton kind="library" source={library} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text role="heading" variant="title">
        {t('stopImport.scan.linesTitle')}
      </Text>
      <Text color="onSurfaceVariant">{t('stopImport.scan.linesHint')}</Text>
      <ListCard>
        {scan.lines.map((line, index) => (
          <ScannedLineRow
            key={index}
            line={line}
            lineNumber={index + 1}
            onChange={newLine => onChangeLine(index, newLine)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('stopImport.scan.morePhotos')} />
      <PhotoSourceButton kind="camera" source={camera} />
      <PhotoSourceButton kind="library" source={library} />
    </>
  );
}

export function ScanStopsScreenView(props: ScanStopsViewProps): ReactElement {
  const { t } = useTranslation();
  const { lines, isReading, problem } = props.scan;
  const selectedCount = getSelectedTexts(lines).length;
  return (
    <Screen>
      <AppBar title={t('stopImport.scan.title')} onBack={props.onBack} />
      <ScreenContent>
        {problem && !isReading && (
          <Banner
            tone="error"
            icon={faTriangleExclamation}
            title={t(`stopImport.scan.${problem}`)}
            message={t('stopImport.scan.retryHint')}
          />
        )}
        <ScanBody {...props} />
      </ScreenContent>
      {lines.length > 0 && (
        <BottomBar>
          <Button
            label={t('stopImport.scan.submit', { count: selectedCount })}
            disabled={selectedCount === 0 || isReading}
            onPress={props.onSubmit}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
