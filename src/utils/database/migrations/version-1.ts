import type { SqlConnection } from '../connection';

const INITIAL_SCHEMA = [
  `CREATE TABLE reels (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    reference TEXT,
    cable_type TEXT,
    location TEXT,
    photo_file_name TEXT,
    template_id TEXT,
    name_key TEXT NOT NULL,
    cable_type_key TEXT NOT NULL,
    location_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    core_diameter_mm REAL,
    outer_diameter_mm REAL,
    width_mm REAL,
    cable_diameter_mm REAL,
    cable_width_mm REAL,
    cable_thickness_mm REAL,
    flange_diameter_mm REAL,
    fill_coefficient REAL,
    is_calibrated INTEGER NOT NULL,
    empty_weight_kg REAL,
    cable_weight_kg_per_km REAL,
    is_outer_diameter_current INTEGER NOT NULL,
    current_length_mm REAL NOT NULL CHECK (current_length_mm >= 0),
    full_length_mm REAL NOT NULL,
    measured_length_mm REAL NOT NULL,
    method TEXT NOT NULL,
    measured_at INTEGER NOT NULL,
    margin_below_mm REAL NOT NULL,
    margin_above_mm REAL NOT NULL,
    jacket_mark TEXT,
    archived_at INTEGER,
    last_viewed_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX reels_by_name ON reels (name_key, id)',
  'CREATE INDEX reels_by_length ON reels (current_length_mm, id)',
  'CREATE INDEX reels_by_update ON reels (updated_at, id)',
  'CREATE INDEX reels_by_view ON reels (last_viewed_at, created_at)',
  `CREATE INDEX reels_by_cable_type ON reels (cable_type_key, location_key, current_length_mm)
    WHERE archived_at IS NULL`,
  `CREATE TABLE movements (
    sequence INTEGER PRIMARY KEY NOT NULL,
    id TEXT NOT NULL,
    reel_id TEXT NOT NULL,
    reel_name TEXT NOT NULL,
    cable_type TEXT,
    cable_type_key TEXT NOT NULL,
    type TEXT NOT NULL,
    method TEXT,
    delta_mm REAL NOT NULL,
    entered_mm REAL,
    length_before_mm REAL NOT NULL,
    length_after_mm REAL NOT NULL CHECK (length_after_mm >= 0),
    outer_diameter_mm REAL,
    job TEXT,
    job_key TEXT NOT NULL,
    note TEXT,
    previous_state TEXT,
    undone_at INTEGER,
    created_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX movements_by_reel ON movements (reel_id)',
  'CREATE INDEX movements_by_type ON movements (type)',
  'CREATE INDEX movements_by_job ON movements (job_key)',
  'CREATE INDEX movements_by_date ON movements (created_at)',
  `CREATE INDEX standing_uses_by_job ON movements (job_key, created_at, cable_type_key, entered_mm)
    WHERE type = 'used' AND undone_at IS NULL`,
  `CREATE TABLE templates (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    core_diameter_mm REAL NOT NULL,
    width_mm REAL NOT NULL,
    cable_diameter_mm REAL,
    cable_width_mm REAL,
    cable_thickness_mm REAL,
    flange_diameter_mm REAL,
    fill_coefficient REAL NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
    default_fill_coefficient REAL NOT NULL,
    default_unit TEXT NOT NULL,
    length_unit TEXT NOT NULL,
    theme TEXT NOT NULL,
    language TEXT NOT NULL,
    last_units TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE stock_minimums (
    cable_type_key TEXT PRIMARY KEY NOT NULL,
    cable_type TEXT NOT NULL,
    minimum_mm REAL NOT NULL
  ) STRICT`,
  `CREATE TABLE cut_plans (
    id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
    cable_type TEXT NOT NULL,
    location TEXT,
    job TEXT,
    slack_percent REAL NOT NULL,
    slack_mm REAL NOT NULL,
    planned_at INTEGER
  ) STRICT`,
  `CREATE TABLE cut_runs (
    id INTEGER PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    length_mm REAL NOT NULL,
    quantity INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE planned_reels (
    reel_id TEXT PRIMARY KEY NOT NULL,
    reel_name TEXT NOT NULL,
    usable_length_mm REAL NOT NULL
  ) STRICT`,
  `CREATE TABLE planned_cuts (
    id INTEGER PRIMARY KEY NOT NULL,
    run_id INTEGER NOT NULL REFERENCES cut_runs (id) ON DELETE CASCADE,
    piece_number INTEGER NOT NULL,
    length_mm REAL NOT NULL,
    reel_id TEXT,
    movement_sequence INTEGER
  ) STRICT`,
  `CREATE TABLE device_state (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  ) STRICT`,
];

export async function migrateToVersion1(connection: SqlConnection): Promise<void> {
  for (const statement of INITIAL_SCHEMA) await connection.execute(statement);
}
