/** A calendar date as `yyyy-MM-dd`. */
export type IsoDate = string;

/** A time of day as `HH:mm`, with no time zone. */
export type WallClockTime = string;

/** A UTC instant in the format of `Date.prototype.toISOString`. */
export type IsoInstant = string;
