import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../testing/noop';
import {
  geocodeSampleAddress,
  SAMPLE_STOP_LIST,
} from '../../../../testing/stopLists';
import { FileError } from '../../../domain/files/FileError';
import { summarizeColumns } from '../../../domain/import/mapping';
import { parseRows } from '../../../domain/import/parseRows';
import {
  classifyRows,
  countRows,
} from '../../../domain/import/preview/classifyRows';
import type { PreviewRow } from '../../../domain/import/preview/types';
import { parseStopText } from '../../../domain/import/stopTable';
import { ImportFallback, ImportLocked } from '../components/ImportFallback';
import { MappingEditor } from '../components/MappingEditor';
import { RowEditor } from '../components/RowEditor';
import { ImportPreviewScreenView } from './ImportPreviewScreen.view';

type Story = StoryObj<typeof ImportPreviewScreenView>;

export default {
  title: 'Import/Preview',
  component: ImportPreviewScreenView,
  args: {
    sourceName: 'january-visits.xlsx',
    isAdding: false,
    actions: {
      pickCandidate: noop,
      openEditor: noop,
      skipRow: noop,
      restoreRow: noop,
      openMapping: noop,
      geocodeRows: noop,
      cancelGeocoding: noop,
      addStops: noop,
      finishImport: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof ImportPreviewScreenView>;

const UNTIDY_LIST = `Address,Name,Dwell,Window start,Lat,Lng,Phone
Bulevardi 8,Linden Bakery,10,,,,
Bulevardi 8,Linden Bakery,,,,,
Kirkkokatu 20,Harbour Dental,15,25:00,,,
Annankatu 20,Birch Tailors,,,24.93738,60.16637,`;

const LONG_LIST = Array.from({ length: 20_001 }, (_, index) =>
  index === 0
    ? 'Address;Name'
    : `Pohjoinen Rautatiekatu ${index}, staircase B, 5th floor;Northern Property Maintenance and Facility Services, site ${index}`,
).join('\n');

function lookUpRow(row: PreviewRow): PreviewRow {
  return { ...row, lookup: geocodeSampleAddress(row.draft.address) };
}

function buildStory({
  text = SAMPLE_STOP_LIST,
  maxStopCount = 200,
  isGeocoding = false,
  updateRow = lookUpRow,
}): Story {
  const table = parseStopText(text);
  const rows = classifyRows(
    parseRows(table, table.defaultMapping).map(updateRow),
    {
      start: { lat: 60.171, lng: 24.941 },
      existingPlaces: [],
      maxStopCount,
    },
  );
  return {
    args: {
      maxStopCount,
      columns: summarizeColumns(table, table.defaultMapping),
      state: {
        rows,
        counts: countRows(rows),
        isGeocoding,
        hasUserChanges: false,
      },
    },
  };
}

function lookUpFirstRows(row: PreviewRow): PreviewRow {
  return row.rowNumber <= 3 ? lookUpRow(row) : row;
}

export const Default = buildStory({});
export const Geocoding = buildStory({
  isGeocoding: true,
  updateRow: lookUpFirstRows,
});
export const Cancelled = buildStory({ updateRow: lookUpFirstRows });
export const OverStopLimit = buildStory({ maxStopCount: 3 });
export const UntidyRows = buildStory({ text: UNTIDY_LIST });
export const LongContent = buildStory({ text: LONG_LIST });

export const Offline = buildStory({
  updateRow: row => ({
    ...row,
    lookup: {
      status: 'failed',
      candidates: [],
      reason: { code: 'unreachable' },
    },
  }),
});

export const AfterAdding = buildStory({
  updateRow: row =>
    row.rowNumber <= 5 ? { ...row, outcome: 'added' } : lookUpRow(row),
});

export const Loading: Story = {
  render: () => (
    <ImportFallback sourceName="visits.csv" error={null} onBack={noop} />
  ),
};

export const Refused: Story = {
  render: () => (
    <ImportFallback
      sourceName="visits.csv"
      error={new FileError({ code: 'unsupported_encoding' })}
      onBack={noop}
    />
  ),
};

export const ReadOnly: Story = {
  parameters: { services: { session: null } },
  render: () => <ImportLocked onBack={noop} />,
};

function buildMappingStory(text: string): Story {
  const table = parseStopText(text);
  return {
    render: () => (
      <MappingEditor
        table={table}
        initialMapping={table.defaultMapping}
        onApply={noop}
        onClose={noop}
      />
    ),
  };
}

export const Mapping = buildMappingStory(SAMPLE_STOP_LIST);
export const UnknownHeaders = buildMappingStory(
  'Kohde;Katu;Nro\nMaple Opticians;Mikonkatu;8',
);

export const EditingRow: Story = {
  render: () => {
    const table = parseStopText(UNTIDY_LIST);
    const row = parseRows(table, table.defaultMapping)[2];
    return <RowEditor row={row} onSave={noop} onSkip={noop} onClose={noop} />;
  },
};
