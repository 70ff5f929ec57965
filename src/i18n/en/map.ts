import { common } from './common';

export const map = {
  routeMap: 'Route map',
  pickerMap: 'Map for placing the pin',
  unavailable: "This phone can't show the map",
  labels: {
    estimate: common.estimateShort,
    late: 'late',
    start: 'Start point',
    end: 'End point',
    position: 'Your position',
    outsideRegion: 'No street map for this area',
    status: {
      pending: 'pending',
      current: 'current stop',
      done: 'done',
      failed: 'failed',
      skipped: 'skipped',
    },
  },
};
