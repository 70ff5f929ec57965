import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/common/joinDetails';
import { AppBar, Banner, BottomBar, Screen } from '../../../components/ui';
import type { ColumnSummary } from '../../../domain/import/mapping';
import type { ImportPreviewState } from '../../../domain/import/preview/importPreview';
import {
  type RowGroup,
  selectVisibleRows,
} from '../../../domain/import/preview/rowGroups';
import { CardList } from '../components/CardList';
import { CountTiles } from '../components/CountTiles';
import { MappingCard } from '../components/MappingCard';
import { PreviewBanners } from '../components/PreviewBanners';
import { PreviewFooter } from '../components/PreviewFooter';
import { PreviewRowItem } from '../components/PreviewRowItem';
import type { PreviewActions } from '../types';

interface ImportPreviewViewProps {
  sourceName: string;
  columns: ColumnSummary[];
  state: ImportPreviewState;
  maxStopCount: number;
  isAdding: boolean;
  actions: PreviewActions;
}

export function ImportPreviewScreenView({
  sourceName,
  columns,
  ...footerProps
}: ImportPreviewViewProps): ReactElement {
  const { t } = useTranslation();
  const { state, maxStopCount, actions } = footerProps;
  const { rows, counts } = state;
  const [group, setGroup] = useState<RowGroup | null>(null);
  const visibleRows = useMemo(
    () => selectVisibleRows(rows, group),
    [rows, group],
  );
  if (group !== null && visibleRows.length === 0) {
    setGroup(null);
  }

  const rowCount = t('stopImport.rowCount', { count: rows.length });
  return (
    <Screen>
      <AppBar
        title={t('stopImport.title')}
        subtitle={joinDetails([sourceName, rowCount])}
        onBack={actions.goBack}
      />
      <CardList
        items={visibleRows}
        getKey={({ row }) => String(row.rowNumber)}
        renderRow={item => <PreviewRowItem item={item} actions={actions} />}
      >
        {counts.added === 0 ? (
          <MappingCard columns={columns} onChange={actions.openMapping} />
        ) : (
          <Banner
            tone="success"
            icon={faCircleCheck}
            title={t('stopImport.preview.added', { count: counts.added })}
            message={t('stopImport.preview.remaining')}
          />
        )}
        <CountTiles rows={rows} selectedGroup={group} onSelect={setGroup} />
        <PreviewBanners
          state={state}
          maxStopCount={maxStopCount}
          isShowingDropped={group === 'dropped'}
          onToggleDropped={() =>
            setGroup(group === 'dropped' ? null : 'dropped')
          }
          onGeocode={actions.geocodeRows}
        />
      </CardList>
      <BottomBar>
        <PreviewFooter {...footerProps} />
      </BottomBar>
    </Screen>
  );
}
