import type { Unsubscribe } from '../../src/platform/subscription';
import { COMMAND_CHANNEL_NAME, type PhoneCommand } from './commands';

export function sendCommand(command: PhoneCommand): void {
  const channel = new BroadcastChannel(COMMAND_CHANNEL_NAME);
  channel.postMessage(command);
  channel.close();
}

export function watchCommand<Type extends PhoneCommand['type']>(
  type: Type,
  listener: (command: Extract<PhoneCommand, { type: Type }>) => void,
): Unsubscribe {
  const channel = new BroadcastChannel(COMMAND_CHANNEL_NAME);
  channel.onmessage = ({ data }) => {
    if (data.type === type) {
      listener(data);
    }
  };
  return () => channel.close();
}
