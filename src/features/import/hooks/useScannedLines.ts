import { useState } from 'react';
import { usePlatform } from '../../../services/ServicesContext';
import { createScannedLines } from '../scannedLines';
import type { ScannedLine, ScanProblem } from '../types';

export interface ScanState {
  lines: ScannedLine[];
  isReading: boolean;
  /** The outcome of the last photo, if it added no lines. */
  problem: ScanProblem | null;
}

interface ScanModel extends ScanState {
  /** Appends the photo's lines, and deletes the photo. */
  readPhoto(photoPath: string): Promise<void>;
  updateLine(index: number, line: ScannedLine): void;
}

export function useScannedLines(): ScanModel {
  const { textRecognizer, files } = usePlatform();
  const [lines, setLines] = useState<ScannedLine[]>([]);
  const [isReading, setIsReading] = useState(false);
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  return {
    lines,
    isReading,
    problem,

    async readPhoto(photoPath) {
      setIsReading(true);
      try {
        const newLines = createScannedLines(
          await textRecognizer.recognizeLines(photoPath),
        );
        setLines(previousLines => [...previousLines, ...newLines]);
        setProblem(newLines.length === 0 ? 'noText' : null);
      } catch {
        setProblem('failed');
      }
      setIsReading(false);
      await files.deletePath(photoPath);
    },

    updateLine(lineIndex, newLine) {
      setLines(previousLines =>
        previousLines.map((line, index) =>
          index === lineIndex ? newLine : line,
        ),
      );
    },
  };
}
