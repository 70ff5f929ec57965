import { fonts } from '../../src/theme/tokens';
import './phone.css';

/** A phone has its fonts before the first layout; sheets measure text once. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.values(fonts).map(family => document.fonts.load(`16px ${family}`)),
  );
}
