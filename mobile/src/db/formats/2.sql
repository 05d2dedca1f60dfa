-- A phone's database in format 2. Never edit it: add a file for each new format.
CREATE TABLE migrations (number INTEGER PRIMARY KEY);
INSERT INTO migrations VALUES (1), (2);
CREATE TABLE preferences (key TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE content (
    kind TEXT NOT NULL, id TEXT NOT NULL, park_id TEXT, epoch TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (kind, id));
CREATE INDEX content_by_park ON content (kind, park_id);
CREATE TABLE trail_summaries (park_id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE tracks (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE track_points (
    track_id TEXT NOT NULL, n INTEGER NOT NULL, seg INTEGER NOT NULL, lat REAL NOT NULL, lng REAL NOT NULL,
    alt REAL, acc REAL, t REAL, PRIMARY KEY (track_id, n)) WITHOUT ROWID;
CREATE TABLE waypoints (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE trips (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE deletions (
    user_id TEXT NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, settled INTEGER NOT NULL, PRIMARY KEY (user_id, kind, id));
CREATE TABLE imports (id TEXT PRIMARY KEY, successor_id TEXT);
CREATE TABLE recaps (id TEXT PRIMARY KEY, body TEXT NOT NULL);
INSERT INTO preferences VALUES ('language', '"es"');
INSERT INTO preferences VALUES ('favourites', '["heron"]');
INSERT INTO preferences VALUES ('guide', '{"name":"Small guide","state":"PA","timeZone":"America/New_York","emergencyNumber":"911","sample":true}');
INSERT INTO preferences VALUES ('syncCursor', '{"epoch":"first","since":"2027-01-01T00:00:00.000Z","replacing":false,"syncedAt":1798761600000}');
INSERT INTO preferences VALUES ('emergencyContacts', '[{"id":"00000000-0000-4000-8000-000000000007","name":"Ana","phone":"+12025550123","email":null}]');
INSERT INTO preferences VALUES ('waypointDrafts', '[{"purpose":"review","originals":[],"waypoint":{"id":"00000000-0000-4000-8000-000000000102","title":"","type":"view","note":"","lat":40.00323,"lng":-77.00045,"accM":null,"placedBy":null,"privacy":null,"elevationM":null,"parkId":"heron","trailName":null,"trackId":null,"tripId":null,"photos":[{"id":"00000000-0000-4000-8000-000000000202","width":4,"height":3}],"photoUrl":null,"createdAt":"2027-01-09T15:02:00.000Z"}}]');
INSERT INTO content VALUES ('parks', 'heron', NULL, 'first', '{"id":"heron","updatedAt":"2027-01-01T00:00:00.000Z","name":{"en":"Heron Lake","es":""},"lat":40.05,"lng":-77,"region":"","town":"","categories":[],"activities":[],"amenities":[],"summary":{"en":"","es":""},"policy":{"en":"","es":""},"hours":{"en":"","es":""},"fees":{"en":"","es":""},"accessibility":{"en":"","es":""},"address":"","phone":"","email":"","reservationUrl":"","timeZone":"","featured":false,"sample":false,"attribution":"","boundary":{"type":"MultiPolygon","coordinates":[[[[-77.1,40],[-76.9,40],[-76.9,40.1],[-77.1,40.1],[-77.1,40]]]]},"photoIds":[],"trailIds":[],"mapPackId":null}');
INSERT INTO content VALUES ('trails', 'shore', 'heron', 'first', '{"id":"shore","updatedAt":"2027-01-01T00:00:00.000Z","parkId":"heron","kind":"trail","name":"Shore Trail","geometry":{"type":"LineString","coordinates":[[-77,40,100],[-77,40.001,104]]},"lengthM":111,"climbM":null,"difficulty":"easy","difficultyEstimated":false,"uses":["hike"],"blaze":""}');
INSERT INTO tracks VALUES ('00000000-0000-4000-8000-000000000001', '{"id":"00000000-0000-4000-8000-000000000001","userId":null,"revision":0,"synced":false,"name":"Morning hike","activity":"hike","state":"saved","startedAt":"2027-01-09T15:00:00.000Z","endedAt":null,"elapsedS":20,"movingS":20,"distanceM":22.23898532885992,"climbM":0,"parkId":"heron","tripId":"00000000-0000-4000-8000-000000000009","imported":false}');
INSERT INTO track_points VALUES ('00000000-0000-4000-8000-000000000001', 0, 0, 40.0001, -77, 100.5, 5, 1799506800000);
INSERT INTO track_points VALUES ('00000000-0000-4000-8000-000000000001', 1, 0, 40.0002, -77, 101, 5, 1799506810000);
INSERT INTO track_points VALUES ('00000000-0000-4000-8000-000000000001', 2, 0, 40.0003, -77, 101.5, 5, 1799506820000);
INSERT INTO waypoints VALUES ('00000000-0000-4000-8000-000000000101', '{"id":"00000000-0000-4000-8000-000000000101","userId":null,"revision":0,"synced":false,"title":"Ana''s fern 🌿","type":"plant","note":"","lat":40.00223,"lng":-77.00045,"accM":8,"placedBy":"fix","privacy":null,"elevationM":null,"parkId":"heron","trailName":null,"trackId":"00000000-0000-4000-8000-000000000001","tripId":"00000000-0000-4000-8000-000000000009","photos":[{"id":"00000000-0000-4000-8000-000000000201","width":4,"height":3}],"photoUrl":null,"createdAt":"2027-01-09T15:01:00.000Z"}');
INSERT INTO trips VALUES ('00000000-0000-4000-8000-000000000009', '{"id":"00000000-0000-4000-8000-000000000009","userId":null,"revision":0,"synced":false,"name":"Weekend at Heron Lake","parkIds":["heron"],"startDate":"2027-01-09","endDate":"2027-01-10","pace":"steady","activities":[],"stops":[],"packing":{"own":[],"packed":[],"removed":[]},"booking":{"confirmation":"","campsite":"","place":null,"note":""},"backBy":null,"wizardStep":null}');
INSERT INTO deletions VALUES ('user-1', 'tracks', '00000000-0000-4000-8000-000000000002', 0);
INSERT INTO imports VALUES ('00000000-0000-4000-8000-000000000003', NULL);
INSERT INTO recaps VALUES ('00000000-0000-4000-8000-000000000010', '{"id":"00000000-0000-4000-8000-000000000010","userId":null,"revision":1,"synced":false,"visitId":"2027-01-09_heron","title":"First snow","note":"Cold.","leftOutIds":[]}');
