export type XhrEventName = 'onload' | 'onerror' | 'ontimeout';

/** Replaces XMLHttpRequest and FormData. `send` calls the `eventName` handler. */
export function installFakeXhr(eventName: XhrEventName) {
  const append = jest.fn();
  const xhr = {
    status: 403,
    responseText: 'refused',
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send(this: Record<XhrEventName, () => void>) {
      this[eventName]();
    },
  };
  Object.assign(globalThis, {
    XMLHttpRequest: jest.fn(() => xhr),
    FormData: jest.fn(() => ({ append })),
  });
  return { xhr, append };
}
