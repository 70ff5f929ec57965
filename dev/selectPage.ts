// A wide window shows the panel, which loads this page again in a phone-sized
// frame. The frame is the app's whole window, so nothing is drawn outside it.
const wideWindowQuery = window.matchMedia('(min-width: 800px)');
const wasWideAtLoad = wideWindowQuery.matches;

// Chromium resizes the window briefly during a full-page screenshot.
const RESIZE_DELAY_MS = 500;

function reloadIfLayoutChanged(): void {
  if (wideWindowQuery.matches !== wasWideAtLoad) {
    window.location.reload();
  }
}

wideWindowQuery.addEventListener('change', () =>
  setTimeout(reloadIfLayoutChanged, RESIZE_DELAY_MS),
);

if (wasWideAtLoad || window.location.pathname === '/panel') {
  void import('./panel/main');
} else {
  void import('./main');
}
