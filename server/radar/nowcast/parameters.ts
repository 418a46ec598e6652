/** One set for every radar and kind of weather. `npm run bench nowcast-skill` scores it. */
export const PARAMETERS = {
  /** Finer detail doesn't outlive the first step, so the work is done on cells of this size. */
  workingCellKm: 2,
  /** The earlier scans that are used, by their age. */
  historyMinutes: [5, 10, 20, 30],
  /** Rates count linearly below this, and logarithmically above. */
  kneeMmPerHour: 1.1,

  /** Motion is fitted over a window of this radius, */
  motionWindowKm: 14,
  /** leaning this much on a window four times as wide. */
  wideWindowWeight: 0.17,
  /** A mismatch beyond this, in log rain, is growth and says little about motion. */
  mismatchTolerance: 0.35,

  /** Features of 10 km lose half their contrast in this time, */
  halfLifeMinutes: 30,
  /** and larger ones last longer, by this power of their size. */
  halfLifePower: 1.15,

  /** Growth and decay are measured at this size, */
  growthKm: 7.5,
  /** and carried on for about this long. */
  growthMinutes: 14,
  /** The share of the broad pattern that stays where it is after an hour, as fronts and hills do. */
  lingerPerHour: 0.15,

  /** How much the wet area widens, and the log rates sink, in an hour. */
  spreadPerHour: 0.06,
  dampingPerHour: 0.025,

  /** The radius within which the rain may land grows at this speed. */
  doubtKmPerHour: 20,
};
