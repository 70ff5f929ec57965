export const COMMAND_CHANNEL_NAME = 'dev.commands';

/** An event that the simulated phone delivers to the running app. */
export type PhoneCommand =
  | { type: 'openUrl'; url: string }
  | { type: 'openDocument'; name: string; url: string }
  | { type: 'pressBack' }
  | { type: 'leaveAndReturn' }
  | { type: 'interruptRecording' }
  | { type: 'restart' };
