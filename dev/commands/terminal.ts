import { styleText } from 'node:util';
import { CONSOLE_LOGINS, TEST_LINK_CODES } from '../data/demo';

const LABEL_WIDTH = 22;

export function printOutputLine(processName: string, line: string): void {
  console.log(`${styleText('dim', `[${processName}]`)} ${line}`);
}

export function printWarning(message: string): void {
  console.warn(styleText('yellow', message));
}

export function printSection(title: string, rows: string[][]): void {
  console.log(`\n${styleText('bold', title)}`);
  for (const [label, value] of rows) {
    console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
  }
}

export function printLinkCodes(): void {
  printSection(
    'Link codes',
    TEST_LINK_CODES.map(({ code, purpose, memberName }) => [
      code,
      `${purpose} (${memberName})`,
    ]),
  );
}

export function printConsoleLogins(): void {
  printSection(
    'Console login',
    CONSOLE_LOGINS.map(({ email, password }) => [email, password]),
  );
}

export function exitAfterCrash(processName: string): void {
  console.error(`${processName} exited unexpectedly.`);
  process.exit(1);
}

/**
 * Runs `startProcesses` until a signal arrives. A signal during startup exits
 * at once, which kills the processes that have started.
 */
export function runUntilInterrupted(
  startProcesses: () => Promise<{ stop(): Promise<void> }>,
): void {
  let running: { stop(): Promise<void> } | undefined;
  let stopTask: Promise<void> | undefined;

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      // npm and tsx each forward the terminal's signal.
      stopTask ??= running?.stop();
      await stopTask;
      process.exit();
    });
  }

  startProcesses().then(
    started => {
      running = started;
    },
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
