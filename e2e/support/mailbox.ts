import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  /** Returns the oldest mail to `recipient` that no earlier call returned. */
  waitForMail(recipient: string): Promise<Mail>;
}

export function createMailbox(mailDirectory: string): Mailbox {
  const readCountByRecipient = new Map<string, number>();

  function listMail(recipient: string): Mail[] {
    return readdirSync(mailDirectory)
      .filter(fileName => fileName.endsWith('.json'))
      .sort()
      .map(fileName => readFileSync(path.join(mailDirectory, fileName), 'utf8'))
      .map((json): Mail => JSON.parse(json))
      .filter(mail => mail.to === recipient);
  }

  return {
    async waitForMail(recipient) {
      const readCount = readCountByRecipient.get(recipient) ?? 0;
      await expect
        .poll(() => listMail(recipient).length, `mail to ${recipient}`)
        .toBeGreaterThan(readCount);
      readCountByRecipient.set(recipient, readCount + 1);
      return listMail(recipient)[readCount];
    },
  };
}
