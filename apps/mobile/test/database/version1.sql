-- A database as schema version 1 wrote it. Frozen: every later release must open it whole.
PRAGMA user_version = 1;
CREATE TABLE device_preferences (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  preferences TEXT NOT NULL
);
CREATE TABLE accounts (
  user_id TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  cursor TEXT,
  last_pulled_at TEXT,
  server_offset_ms INTEGER NOT NULL,
  preferences TEXT NOT NULL DEFAULT '{}',
  is_wipe_pending INTEGER NOT NULL DEFAULT 0
);
CREATE TABLE entity_rows (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  entity TEXT NOT NULL,
  key TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  change_id TEXT NOT NULL,
  data TEXT,
  PRIMARY KEY (user_id, entity, key)
);
CREATE TABLE change_queue (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  entity TEXT NOT NULL,
  key TEXT NOT NULL,
  edit_history TEXT,
  rejection_reason TEXT,
  PRIMARY KEY (user_id, entity, key)
) WITHOUT ROWID;
CREATE TABLE conflicts (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  change_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  key TEXT NOT NULL,
  origin TEXT NOT NULL,
  data TEXT,
  PRIMARY KEY (user_id, change_id)
);
INSERT INTO device_preferences VALUES
  (1, '{"appearance":"dark"}');
INSERT INTO accounts VALUES
  ('00000000-0000-4000-8000-000000000001', 'lineman@example.com', '2026-11-17T23:42:08.000Z', '2026-11-17T23:42:09.000Z', -31536000000, '{"lastExtraQuantities":{"perDiem":"100"}}', 0);
INSERT INTO entity_rows VALUES
  ('00000000-0000-4000-8000-000000000001', 'payProfile', 'profile', '2026-11-17T23:42:07.120Z', '00000000-0000-4000-8000-000000000002', '{"regRate":"80.7625","ot1Rate":"80.7625","ot1Mult":"1.5","ot2Rate":"80.7625","ot2Mult":"2","mileageRate":"0.725","periodType":"weekly","periodAnchor":"2026-11-16","fedTaxPct":"12","stateTaxPct":"4","ficaPct":"7.65","otherWithholdPct":"0","duesMode":"pctGross","duesValue":"4.5"}'),
  ('00000000-0000-4000-8000-000000000001', 'dayLog', '2026-11-16', '2026-11-17T23:42:07.120Z', '00000000-0000-4000-8000-000000000003', '{"id":"00000000-0000-4000-8000-000000000020","regHours":8,"ot1Hours":1.5,"ot2Hours":0,"note":"Storm ⚡","rateSnapshot":{"regRate":"80.7625","ot1Rate":"80.7625","ot1Mult":"1.5","ot2Rate":"80.7625","ot2Mult":"2","mileageRate":"0.725"},"extras":[{"id":"00000000-0000-4000-8000-000000000021","type":"perDiem","amount":"100","miles":null,"taxable":false,"label":null}]}'),
  ('00000000-0000-4000-8000-000000000001', 'dayLog', '2026-11-17', '2026-11-17T23:42:07.120Z', '00000000-0000-4000-8000-000000000004', '{"id":"00000000-0000-4000-8000-000000000022","regHours":10,"ot1Hours":1.5,"ot2Hours":0,"note":null,"rateSnapshot":{"regRate":"80.7625","ot1Rate":"80.7625","ot1Mult":"1.5","ot2Rate":"80.7625","ot2Mult":"2","mileageRate":"0.725"},"extras":[]}'),
  ('00000000-0000-4000-8000-000000000001', 'dayLog', '2026-11-18', '2026-11-17T23:42:07.120Z', '00000000-0000-4000-8000-000000000005', NULL),
  ('00000000-0000-4000-8000-000000000001', 'goal', '2026-11-16', '2026-11-17T23:42:07.120Z', '00000000-0000-4000-8000-000000000006', '{"id":"00000000-0000-4000-8000-000000000023","type":"otHours","target":"10","periodEnd":"2026-11-22"}'),
  ('00000000-0000-4000-8000-000000000001', 'payStub', '2026-11-09/2026-11-15', '2026-11-17T23:42:07.120Z', '00000000-0000-4000-8000-000000000007', '{"id":"00000000-0000-4000-8000-000000000024","grossEarnings":"2000","regHours":null,"ot1Hours":null,"ot2Hours":null,"nonTaxable":null,"fedTax":null,"stateTax":null,"fica":null,"otherWithhold":null,"netPay":null}');
INSERT INTO change_queue VALUES
  ('00000000-0000-4000-8000-000000000001', 'dayLog', '2026-11-17', '{"baseVersion":{"updatedAt":"2026-11-17T20:00:00.000Z","changeId":"00000000-0000-4000-8000-000000000008"},"ownChangeIds":["00000000-0000-4000-8000-000000000009"]}', NULL),
  ('00000000-0000-4000-8000-000000000001', 'dayLog', '2026-11-18', NULL, NULL),
  ('00000000-0000-4000-8000-000000000001', 'goal', '2026-11-16', '{"ownChangeIds":[]}', 'data.target: too_high');
INSERT INTO conflicts VALUES
  ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000010', 'dayLog', '2026-11-16', 'local', '{"id":"00000000-0000-4000-8000-000000000025","regHours":4,"ot1Hours":1.5,"ot2Hours":0,"note":null,"rateSnapshot":{"regRate":"80.7625","ot1Rate":"80.7625","ot1Mult":"1.5","ot2Rate":"80.7625","ot2Mult":"2","mileageRate":"0.725"},"extras":[]}');
