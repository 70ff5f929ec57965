function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

const ELECTRICITY_METER = `
  <rect width="120" height="160" fill="#B8B4A8"/>
  <path d="M48 120v40M60 120v40M72 120v40" stroke="#3C3F45" stroke-width="5"/>
  <rect x="27" y="35" width="70" height="92" rx="7" fill="#0003"/>
  <rect x="25" y="32" width="70" height="92" rx="7" fill="#F0F0EC"/>
  <rect x="34" y="48" width="52" height="20" rx="2" fill="#AFC4A2" stroke="#555"/>
  <text x="60" y="62" font-size="11" font-family="monospace" text-anchor="middle">04821.7</text>
  <circle cx="39" cy="79" r="2.5" fill="#D8352A"/>
  <circle cx="78" cy="80" r="5.5" fill="#3E78C8"/>
  ${repeatShape(17, index => `<rect x="${35 + index * 3}" y="93" width="${index % 3 ? 1 : 2}" height="9"/>`)}
  <path d="M25 110h70" stroke="#C5C5BF"/>`;

const ENTRANCE = `
  <rect width="120" height="160" fill="#A65B43"/>
  ${repeatShape(23, index => `<path d="M${index % 2 ? -8 : 0} ${index * 6 + 3}h130" stroke="#BC6E52" stroke-width="5" stroke-dasharray="15 1"/>`)}
  <rect y="134" width="120" height="26" fill="#85888D"/>
  <rect x="31" y="36" width="58" height="98" fill="#E7E1D3"/>
  <rect x="36" y="41" width="48" height="93" fill="#24493F"/>
  <path d="M42 48h16v36H42zM62 48h16v36H62z" fill="#A9CBD8"/>
  <path d="M42 98h16v28H42zM62 98h16v28H62z" fill="#1B3A32"/>
  <rect x="73" y="90" width="8" height="2" rx="1" fill="#E0BC5C"/>
  <rect x="25" y="134" width="70" height="7" fill="#B5B7BA"/>
  <rect x="96" y="52" width="14" height="14" rx="2" fill="#1F3F8F"/>
  <text x="103" y="63" font-size="11" font-family="sans-serif" text-anchor="middle" fill="#FFF">8</text>`;

const PRESSURE_GAUGE = `
  <rect width="120" height="160" fill="#66727E"/>
  <path d="M18 0v160M0 112h120M66 112V80" stroke="#9A5C2E" stroke-width="13"/>
  <path d="M16 0v160M0 110h120" stroke="#D99A62" stroke-width="3"/>
  <circle cx="66" cy="62" r="28" fill="#FAFAF7" stroke="#2D3238" stroke-width="4"/>
  ${repeatShape(9, index => `<path d="M66 39v5" stroke="#222" transform="rotate(${index * 30 - 120} 66 62)"/>`)}
  <path d="M66 62L53 48" stroke="#D8352A" stroke-width="2"/>
  <circle cx="66" cy="62" r="3"/>
  <text x="66" y="79" font-size="7" font-family="sans-serif" text-anchor="middle">bar</text>
  <circle cx="98" cy="112" r="12" fill="none" stroke="#C62F25" stroke-width="4"/>
  <path d="M86 112h24M98 100v24" stroke="#C62F25" stroke-width="3"/>`;

const FIRE_EXTINGUISHER = `
  <rect width="120" height="160" fill="#DDE2DF"/>
  <rect y="104" width="120" height="56" fill="#7E9A92"/>
  <rect x="48" y="56" width="32" height="80" rx="13" fill="#0003"/>
  <path d="M58 45C32 42 34 70 35 108" fill="none" stroke="#24262A" stroke-width="4"/>
  <rect x="56" y="40" width="8" height="16" fill="#A9ADB3"/>
  <path d="M56 40l22-8M60 44h19" stroke="#24262A" stroke-width="3" stroke-linecap="round"/>
  <rect x="44" y="52" width="32" height="80" rx="13" fill="#CE2B21"/>
  <rect x="49" y="60" width="3" height="62" rx="1.5" fill="#FFF5"/>
  <rect x="44" y="80" width="32" height="28" fill="#F7F5EE"/>
  ${repeatShape(4, index => `<rect x="49" y="${85 + index * 5}" width="22" height="2" fill="#666"/>`)}`;

export const SAMPLE_PHOTO_NAMES = [
  'meter',
  'entrance',
  'gauge',
  'extinguisher',
] as const;

type SamplePhotoName = (typeof SAMPLE_PHOTO_NAMES)[number];

const SHAPES_BY_NAME: Record<SamplePhotoName, string> = {
  meter: ELECTRICITY_METER,
  entrance: ENTRANCE,
  gauge: PRESSURE_GAUGE,
  extinguisher: FIRE_EXTINGUISHER,
};

export function getSamplePhotoSvg(name: SamplePhotoName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 120 160">${SHAPES_BY_NAME[name]}</svg>`;
}
