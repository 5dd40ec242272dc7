export const RECORDING_STATEMENTS = [
  // Set on the points of the unfinished track that have proved to be interference. Finishing the track removes them.
  'ALTER TABLE track_points ADD COLUMN isRetracted INTEGER NOT NULL DEFAULT 0',
  // The time, on the scale of track_points.t, at which the latest long stop was detected.
  'ALTER TABLE tracks ADD COLUMN lastStopTimestamp INTEGER'
];
