export const optimize = {
  progress: {
    title: 'Optimizing your route',
    fetching: 'Getting road travel times…',
    searching: 'Finding the best order for your stops…',
  },
  offline: {
    title: 'Optimize without road times?',
    message:
      "Road times can't be fetched right now. The current order uses them, so one based on straight-line estimates may be slower to drive.",
    confirm: 'Optimize anyway',
    cancel: 'Keep current order',
  },
  jobChanged: 'The job changed meanwhile, so its order was left as it is.',
  undone: 'Previous order restored',
  outcome: {
    reordered: 'Route optimized',
    unchanged: 'No better order found',
    locked: 'Order locked, times updated',
  },
  travelSource: {
    road: 'Estimates from road travel times',
    mixed: 'Estimates from road times and some straight lines',
    estimate: 'Estimates from straight-line distances',
  },
  timeSaved: 'Time saved',
  timeAdded: 'Time added',
  distanceSaved: 'Distance saved',
  distanceAdded: 'Distance added',
  savedBadge: '{{amount}} saved',
  optimizedBadge: 'Optimized',
  lateAvoided_one: '{{count}} fewer late stop than before',
  lateAvoided_other: '{{count}} fewer late stops than before',
  noLateStops: 'No late stops ahead',
  lateStops_one: '{{count}} stop will be late',
  lateStops_other: '{{count}} stops will be late',
  lateAdvice: 'Leave earlier, shorten a visit or change a time window.',
  showAllLateStops: 'Show all {{total}}',
};
