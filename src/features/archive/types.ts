import type { JobSummary } from '../../domain/job/types';

export interface ArchiveActions {
  viewJob(job: JobSummary): void;
  restoreJob(job: JobSummary): void;
  exportJob(job: JobSummary): void;
  deleteJob(job: JobSummary): void;
  loadMoreJobs(): void;
  reloadJobs(): void;
  lockArchive(): void;
  goBack(): void;
}
