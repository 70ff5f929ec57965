import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { PROCESS_NAMES, type ProcessName } from '../../dev/stack/stackConfig';
import { startStack } from '../../dev/stack/startStack';

const UNUSED_PROCESSES_BY_PROJECT: Record<string, readonly ProcessName[]> = {
  api: ['preview', 'console'],
  fake: PROCESS_NAMES,
  app: ['worker', 'smtp', 'console'],
  console: [],
};

/** Starts a temporary stack for the selected projects. Returns its teardown. */
export default async function setUpStack({ filteredProjects }: FullConfig) {
  const [{ outputDir }] = filteredProjects;
  mkdirSync(outputDir, { recursive: true });
  const { processes, stop, ...config } = await startStack({
    processNames: PROCESS_NAMES.filter(processName =>
      filteredProjects.some(
        ({ name }) => !UNUSED_PROCESSES_BY_PROJECT[name].includes(processName),
      ),
    ),
    apiProcessCount: filteredProjects.some(({ name }) => name === 'api')
      ? 2
      : 1,
    onOutput: (name, line) =>
      appendFileSync(path.join(outputDir, 'stack.log'), `[${name}] ${line}\n`),
    onCrash: name =>
      console.error(`${name} exited: see ${outputDir}/stack.log`),
  });
  process.env.E2E_STACK = JSON.stringify(config);
  return stop;
}
