import escapeHtml from 'escape-html';
import { getDisplayStatus } from '../../job/stopQueries';
import type { Job, Media, Stop } from '../../job/types';
import type { Schedule } from '../../schedule/types';
import { listMedia } from '../format';
import { renderStyles } from './styles';
import type { ReportFact, ReportTemplate, StopWording } from './types';

function renderFacts(facts: ReportFact[]): string {
  return facts
    .map(
      ({ label, value }) =>
        `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
    )
    .join('');
}

function renderEntry(dwellTime: string, note: string): string {
  return `<div class="entry">
  <span class="badge">${escapeHtml(dwellTime)}</span><p>${escapeHtml(note)}</p>
</div>`;
}

function renderMedia({ kind, localUri }: Media, captionText: string): string {
  const url = escapeHtml(localUri);
  const caption = escapeHtml(captionText);
  const content =
    kind === 'photo'
      ? `<a href="${url}"><img src="${url}" alt="${caption}"></a>`
      : `<audio controls preload="none" src="${url}"></audio>`;
  return `<figure class="${kind}">${content}<figcaption>${caption}</figcaption></figure>`;
}

function renderStop(stop: Stop, wording: StopWording): string {
  const { status, lateness, facts, dwellTimes, mediaCaptions } = wording;
  const entries = stop.entries.map(({ note }, index) =>
    renderEntry(dwellTimes[index], note),
  );
  const figures = stop.media.map((item, index) =>
    renderMedia(item, mediaCaptions[index]),
  );
  return `<article class="${getDisplayStatus(stop)}">
<span class="number">${stop.seq + 1}</span>
<div class="title">
  <h2>${escapeHtml(stop.place.label)}</h2>
  ${lateness ? `<span class="badge late">${escapeHtml(lateness)}</span>` : ''}
  <span class="badge">${escapeHtml(status)}</span>
</div>
<p class="muted">${escapeHtml(stop.place.address)}</p>
${facts.length > 0 ? `<dl>${renderFacts(facts)}</dl>` : ''}
${entries.join('\n')}
<div class="media">${figures.join('\n')}</div>
</article>`;
}

/** Returns a page with no script. It links media by `localUri`. */
export function renderReport(
  job: Job,
  schedule: Schedule,
  template: ReportTemplate,
  now: Date,
): string {
  const wording = template.describeJob(job, schedule, now);
  const articles = job.stops.map((stop, index) =>
    renderStop(stop, template.describeStop(stop, schedule.stops[index])),
  );
  const mediaHint = listMedia(job).length > 0 ? wording.mediaHint : '';
  return `<!doctype html>
<html lang="${escapeHtml(template.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${escapeHtml(`${job.name} – ${wording.heading}`)}</title>
<style>${renderStyles(template.colors)}</style>
</head>
<body>
<header>
<p class="overline">${escapeHtml(wording.heading)}</p>
<h1>${escapeHtml(job.name)}</h1>
<p class="muted">${escapeHtml(wording.subtitle)}</p>
<dl class="totals">${renderFacts(wording.totals)}</dl>
<dl>${renderFacts(wording.endpoints)}</dl>
</header>
<main>
${articles.join('\n')}
</main>
<footer class="muted">
<p class="hint">${escapeHtml(mediaHint)}</p>
<p>${escapeHtml(wording.footer)}</p>
</footer>
</body>
</html>
`;
}
