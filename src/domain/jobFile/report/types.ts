import type { Job, Stop } from '../../job/types';
import type { Schedule, StopSchedule } from '../../schedule/types';

export interface ReportFact {
  label: string;
  value: string;
}

export interface JobWording {
  heading: string;
  subtitle: string;
  totals: ReportFact[];
  endpoints: ReportFact[];
  /** Explains that photos show only once the archive is extracted. */
  mediaHint: string;
  footer: string;
}

export interface StopWording {
  status: string;
  lateness: string | null;
  facts: ReportFact[];
  /** One for each entry. */
  dwellTimes: string[];
  /** One for each media item. */
  mediaCaptions: string[];
}

/** The report's language and colours, as plain text that the renderer escapes. */
export interface ReportTemplate {
  language: string;
  /** The light theme's colour tokens, by name. */
  colors: Record<string, string>;
  describeJob(job: Job, schedule: Schedule, now: Date): JobWording;
  describeStop(stop: Stop, schedule: StopSchedule): StopWording;
}
