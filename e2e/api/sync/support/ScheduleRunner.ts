import assert from 'node:assert/strict';
import { Mutex } from 'async-mutex';
import { encodeJobDocument } from '../../../../src/domain/sync/jobDocument';
import type { ConflictChoice } from '../../../../src/domain/sync/types';
import {
  buildEntry,
  buildJob,
  buildPlace,
  buildStop,
} from '../../../../testing/builders';
import { JPEG_BYTES } from '../../../../testing/createFakePlatform';
import { FieldWorkOracle } from './FieldWorkOracle';
import {
  createNetworkError,
  forwardRequest,
  type HeadlessPhone,
  type RequestInterceptor,
} from './HeadlessPhone';
import { applyRandomEdit, selectStop } from './randomEdits';
import type { Edit, Step } from './schedules';

const NO_UNSENT_WORK = {
  changeCount: 0,
  rejectedCount: 0,
  uploadCount: 0,
  conflictCount: 0,
};

/** Runs one schedule on a new job that two phones of one member share. */
export class ScheduleRunner {
  resolvedConflictCount = 0;

  private readonly oracle = new FieldWorkOracle();
  private readonly faultMutex = new Mutex();
  private editCount = 0;
  private readonly job = buildJob({
    stops: ['A', 'B'].map(label =>
      buildStop({
        place: buildPlace({ label }),
        entries: [buildEntry({ note: `Note ${label}` })],
      }),
    ),
  });

  constructor(private readonly phones: HeadlessPhone[]) {}

  async runSchedule(steps: Step[]) {
    await this.phones[0].services.jobs.addJob(this.job);
    this.oracle.recordEdit({ ...this.job, stops: [] }, this.job);
    await this.syncPhones();
    try {
      for (const step of steps) {
        await this.runStep(step);
      }
      await this.convergePhones(steps[0].choice);
      await this.assertConsistency();
    } finally {
      for (const phone of this.phones) {
        await phone.services.jobs.deleteJob(this.job.id);
      }
    }
  }

  private async syncPhones() {
    for (const phone of this.phones) {
      await phone.syncAndUpload();
    }
  }

  private async runStep(step: Step) {
    const phone = this.phones[step.phoneIndex];
    if (step.action === 'edit') {
      await this.applyEdit(phone, step.edit);
    } else if (step.action === 'resolve') {
      await this.resolveConflict(phone, step.choice);
    } else if (step.action === 'restart') {
      await phone.restartApp();
    } else {
      phone.interceptRequest = this.createFaultInjector(step);
      await phone.syncAndUpload();
      phone.interceptRequest = forwardRequest;
    }
  }

  private createFaultInjector(step: Step): RequestInterceptor {
    const phone = this.phones[step.phoneIndex];
    const faults = [...step.faults];
    return async (sendRequest, route) => {
      const fault = route === 'GET /company' ? 'none' : faults.shift();
      if (fault === 'dropRequest') {
        throw createNetworkError();
      }
      const [response] = await Promise.all([
        sendRequest(),
        fault === 'duplicateRequest' && sendRequest(),
      ]);
      if (fault === 'dropResponse') {
        throw createNetworkError();
      }
      // An upload and a pull can be in flight together.
      await this.faultMutex.runExclusive(async () => {
        if (fault === 'edit') {
          await this.applyEdit(phone, step.edit);
        } else if (fault === 'restart') {
          await phone.restartApp();
        } else if (fault === 'syncOtherPhone') {
          await this.phones[1 - step.phoneIndex].syncAndUpload();
        }
      });
      return response;
    };
  }

  private async applyEdit(phone: HeadlessPhone, edit: Edit) {
    // The second phone's clock is a day behind.
    const day = 8 - this.phones.indexOf(phone);
    const now = new Date(Date.UTC(2027, 0, day, 9, 0, this.editCount++));
    const before = await phone.getJob(this.job);
    if (edit.kind === 'addPhoto') {
      await phone.addPhoto(before, selectStop(before, edit).id, JPEG_BYTES);
    } else {
      await phone.editJob(before, job => applyRandomEdit(job, edit, now));
    }
    this.oracle.recordEdit(before, await phone.getJob(this.job));
  }

  /** Resolves with whether `phone` had a conflict. */
  private async resolveConflict(phone: HeadlessPhone, choice: ConflictChoice) {
    const { unsentChanges } = phone.services;
    const conflict = await unsentChanges.getConflict(this.job.id);
    if (conflict) {
      await unsentChanges.resolveConflict(this.job.id, choice);
      this.oracle.recordResolution(conflict, await phone.getJob(this.job));
      this.resolvedConflictCount++;
    }
    return conflict !== null;
  }

  private async convergePhones(choice: ConflictChoice) {
    for (const phone of this.phones) {
      await phone.syncAndUpload();
      if (await this.resolveConflict(phone, choice)) {
        await phone.syncAndUpload();
      }
    }
    await this.phones[0].syncAndUpload();
  }

  private async assertConsistency() {
    const serverCopy = await this.phones[0].fetchServerCopy(this.job);
    for (const phone of this.phones) {
      // After a restart, the job comes from SQLite instead of the cache.
      await phone.restartApp();
      const job = await phone.getJob(this.job);
      const unsentWork = await phone.services.unsentChanges.getUnsentWork();
      assert.deepEqual(unsentWork, NO_UNSENT_WORK);
      assert.equal(job.syncState, 'synced');
      assert.deepEqual(encodeJobDocument(job), serverCopy.job);
      this.oracle.assertNothingLostOrDuplicated(job);
      for (const bytes of await phone.readMediaFiles(job)) {
        assert.deepEqual(bytes, JPEG_BYTES);
      }
    }
  }
}
