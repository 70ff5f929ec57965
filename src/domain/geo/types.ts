export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Place extends Coordinates {
  label: string;
  address: string;
}

/** Seconds and metres from row to column; null where no road route exists. */
export interface TravelMatrix {
  durations: (number | null)[][];
  distances: (number | null)[][];
}
