export const places = {
  searchLabel: 'Search for an address',
  placeholders: {
    start: 'Start address or place',
    end: 'End address or place',
    stop: 'Address or place',
  },
  currentLocation: 'Current location',
  locationDenied: 'Location is off for Siteround',
  locationUnavailable: "Your position isn't available. Try again outdoors.",
  pickOnMap: 'Pin on the map',
  pinLabel: 'Dropped pin',
  nearLabel: 'Near {{place}}',
  sections: {
    results: 'Results',
    suggestions: 'Did you mean',
    past: 'Past places',
    nearby: 'Nearby addresses',
  },
  alreadyAdded: 'Added',
  region: 'Search covers {{region}}.',
  offline: {
    title: "You're offline",
    message: 'Use a past place, a pin, your position or coordinates.',
  },
  pin: {
    title: 'Place the pin',
    hint: 'Move the map until the pin is on the entrance.',
    confirm: 'Use this position',
  },
};
