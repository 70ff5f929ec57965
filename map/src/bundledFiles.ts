import { Buffer } from 'buffer';

/**
 * Reads a file that scripts/buildMapPage.ts wrapped in a script, because a
 * file:// page cannot use fetch. Resolves with null when it is not bundled.
 */
export function readBundledFile(name: string): Promise<Buffer | null> {
  return new Promise(resolve => {
    const script = document.createElement('script');
    function handleCompletion(): void {
      const { base64 } = script.dataset;
      script.remove();
      resolve(base64 === undefined ? null : Buffer.from(base64, 'base64'));
    }
    script.addEventListener('load', handleCompletion);
    script.addEventListener('error', handleCompletion);
    script.src = `${name}.js`;
    document.head.append(script);
  });
}
