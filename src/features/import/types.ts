export interface RowActions {
  pickCandidate(rowNumber: number, candidateIndex: number): void;
  openEditor(rowNumber: number): void;
  skipRow(rowNumber: number): void;
  restoreRow(rowNumber: number): void;
}

export interface PreviewActions extends RowActions {
  openMapping(): void;
  geocodeRows(): void;
  cancelGeocoding(): void;
  addStops(): void;
  finishImport(): void;
  goBack(): void;
}

export interface ScannedLine {
  text: string;
  isSelected: boolean;
}

export type ScanProblem = 'noText' | 'failed';

export interface PhotoSource {
  isDenied: boolean;
  openSource(): void;
  openSettings(): void;
}
