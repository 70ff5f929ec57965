import type { Job } from '../../../../src/domain/job/types';
import { buildJob } from '../../../../testing/builders';
import type { TestMember } from '../../../support/company';
import { test as base } from '../../../support/fixtures';
import { HeadlessPhone } from './HeadlessPhone';

export { expect } from '../../../support/fixtures';

interface Fixtures {
  /** Consecutive phones use different API processes. */
  linkPhone: (member: TestMember) => Promise<HeadlessPhone>;
  firstPhone: HeadlessPhone;
  /** Linked as the same member as `firstPhone`. */
  secondPhone: HeadlessPhone;
  /** A job with three stops, which `firstPhone` has sent to the server. */
  job: Job;
}

export const test = base.extend<Fixtures>({
  async linkPhone({ stack: { urls } }, provide) {
    const phones: HeadlessPhone[] = [];
    await provide(async ({ linkCode }) => {
      const apiUrl =
        urls.apiProcesses[phones.length % urls.apiProcesses.length];
      const phone = await HeadlessPhone.createLinkedPhone(apiUrl, linkCode);
      phones.push(phone);
      return phone;
    });
    phones.forEach(phone => phone.services.sync.stop());
  },

  firstPhone: async ({ linkPhone, company }, provide) =>
    provide(await linkPhone(company.member)),

  secondPhone: async ({ linkPhone, company }, provide) =>
    provide(await linkPhone(company.member)),

  async job({ firstPhone }, provide) {
    const job = await firstPhone.services.jobs.addJob(
      buildJob({ stopCount: 3 }),
    );
    await firstPhone.syncAndUpload();
    await provide(job);
  },
});
