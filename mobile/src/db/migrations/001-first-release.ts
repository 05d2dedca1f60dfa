// The first format. Android 7 has SQLite 3.9, so statements keep to its syntax.

export const firstRelease = [
  'CREATE TABLE preferences (key TEXT PRIMARY KEY, body TEXT NOT NULL)',
  `CREATE TABLE content (
    kind TEXT NOT NULL, id TEXT NOT NULL, park_id TEXT, epoch TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (kind, id))`,
  'CREATE INDEX content_by_park ON content (kind, park_id)',
  'CREATE TABLE trail_summaries (park_id TEXT PRIMARY KEY, body TEXT NOT NULL)',
  'CREATE TABLE tracks (id TEXT PRIMARY KEY, body TEXT NOT NULL)',
  `CREATE TABLE track_points (
    track_id TEXT NOT NULL, n INTEGER NOT NULL, seg INTEGER NOT NULL, lat REAL NOT NULL, lng REAL NOT NULL,
    alt REAL, acc REAL, t REAL, PRIMARY KEY (track_id, n)) WITHOUT ROWID`,
  'CREATE TABLE waypoints (id TEXT PRIMARY KEY, body TEXT NOT NULL)',
  'CREATE TABLE trips (id TEXT PRIMARY KEY, body TEXT NOT NULL)',
  `CREATE TABLE deletions (
    user_id TEXT NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, settled INTEGER NOT NULL, PRIMARY KEY (user_id, kind, id))`,
  'CREATE TABLE imports (id TEXT PRIMARY KEY, successor_id TEXT)',
];
