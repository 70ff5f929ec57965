const RULES = `
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 880px; margin: 0 auto; padding: 40px 24px;
  background: var(--background); color: var(--onSurface);
  font: 15px/1.5 Pretendard, system-ui, "Segoe UI", "Malgun Gothic", sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header, article {
  margin-bottom: 12px; padding: 20px 24px;
  border: 1px solid var(--outlineVariant); border-radius: 16px;
  background: var(--surface);
}
h1 { font-size: 28px; line-height: 1.3; }
h2 { font-size: 17px; line-height: 28px; }
.overline { color: var(--primary); font-size: 13px; font-weight: 700; }
.muted, dt, figcaption { color: var(--onSurfaceVariant); }
dl { display: flex; flex-wrap: wrap; gap: 8px 32px; margin-top: 12px; }
dt, figcaption { font-size: 12px; }
dd { font-weight: 600; font-variant-numeric: tabular-nums; }
header dl { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--outlineVariant); }
header dl div { flex: 1 1 120px; }
.totals dd { font-size: 22px; font-weight: 700; }
article { position: relative; padding-left: 68px; break-inside: avoid; }
.number {
  position: absolute; left: 24px; min-width: 28px; padding: 0 5px; border-radius: 14px;
  background: var(--tone); color: var(--onPrimary);
  font-size: 13px; font-weight: 700; line-height: 28px; text-align: center;
}
.title { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px; }
.title h2 { flex: 1 1 200px; }
.badge {
  padding: 2px 8px; border-radius: 6px;
  background: var(--toneContainer); color: var(--tone);
  font-size: 12px; font-weight: 600; white-space: nowrap;
}
.pending, .arrived { --tone: var(--primary); --toneContainer: var(--primaryContainer); }
.done { --tone: var(--success); --toneContainer: var(--successContainer); }
.failed, .late { --tone: var(--error); --toneContainer: var(--errorContainer); }
.skipped, .withdrawn, .entry { --tone: var(--onSurfaceVariant); --toneContainer: var(--background); }
.entry {
  display: flex; align-items: baseline; gap: 12px; margin-top: 12px; padding-top: 12px;
  border-top: 1px solid var(--outlineVariant);
}
.entry p { white-space: pre-wrap; }
.media { display: grid; grid-template-columns: repeat(auto-fill, minmax(180px, 1fr)); gap: 0 12px; }
figure { margin-top: 12px; break-inside: avoid; }
img { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; background: var(--background); object-fit: contain; }
figcaption { margin-top: 4px; }
.voice { grid-column: 1 / -1; order: 1; }
audio { display: block; max-width: 100%; height: 36px; }
footer { padding: 12px; font-size: 13px; text-align: center; }
@page { margin: 14mm; }
@media print {
  body { max-width: none; padding: 0; background: none; font-size: 13px; }
  audio, .hint { display: none; }
}
`;

export function renderStyles(colors: Record<string, string>): string {
  const variables = Object.entries(colors).map(
    ([name, color]) => `--${name}: ${color};`,
  );
  return `:root { ${variables.join(' ')} }${RULES}`;
}
