// The limits are literal because a released schema must not follow later
// changes to the domain constants. `sequence` preserves creation order.

// Adding zero days normalizes an impossible date such as 02-30, so it fails.
const defineDate = (column: string): string =>
  `${column} TEXT CHECK (${column} IS date(${column}, '+0 days'))`;

const STEP_DEFINITION_COLUMNS = `
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 19),
    name TEXT NOT NULL CHECK (name <> ''),
    weightDays INTEGER NOT NULL CHECK (weightDays BETWEEN 1 AND 60),
    estimateUnit TEXT CHECK (estimateUnit IN ('page', 'total')),
    estimateMinutes INTEGER CHECK (estimateMinutes > 0)
      CHECK ((estimateUnit IS NULL) = (estimateMinutes IS NULL))`;

export const SCHEMA_VERSION_1: string[] = [
  `CREATE TABLE templates (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE templateSteps (
    templateId TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    ${STEP_DEFINITION_COLUMNS},
    PRIMARY KEY (templateId, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE works (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL CHECK (title <> ''),
    category TEXT NOT NULL
      CHECK (category IN ('fanBook', 'comic', 'illustration', 'goods', 'other')),
    colorId TEXT NOT NULL
      CHECK (colorId IN ('blue', 'pink', 'teal', 'violet', 'orange')),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'archived')),
    ${defineDate('startDate')} NOT NULL,
    ${defineDate('submissionDate')} NOT NULL,
    ${defineDate('eventDate')},
    bufferDays INTEGER NOT NULL CHECK (bufferDays BETWEEN 0 AND 14),
    templateId TEXT REFERENCES templates (id) ON DELETE SET NULL,
    scheduleFit TEXT NOT NULL
      CHECK (scheduleFit IN ('normal', 'compressed', 'overlapping')),
    planningMode TEXT NOT NULL CHECK (planningMode IN ('days', 'hours')),
    pageCount INTEGER CHECK (pageCount BETWEEN 1 AND 500),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK (startDate <= submissionDate),
    CHECK (eventDate >= submissionDate)
  )`,
  'CREATE INDEX worksByTemplate ON works (templateId)',
  `CREATE TABLE steps (
    id TEXT NOT NULL PRIMARY KEY,
    workId TEXT NOT NULL REFERENCES works (id) ON DELETE CASCADE,
    ${STEP_DEFINITION_COLUMNS},
    ${defineDate('startDate')} NOT NULL,
    ${defineDate('endDate')} NOT NULL,
    progress INTEGER NOT NULL CHECK (progress BETWEEN 0 AND 100),
    doneAt TEXT,
    ${defineDate('morningDate')},
    morningProgress INTEGER CHECK (morningProgress BETWEEN 0 AND 100),
    CHECK (startDate <= endDate),
    CHECK ((progress = 100) = (doneAt IS NOT NULL)),
    CHECK ((morningDate IS NULL) = (morningProgress IS NULL))
  )`,
  'CREATE INDEX stepsByWork ON steps (workId, position)',
  `CREATE TABLE finishedPages (
    stepId TEXT NOT NULL REFERENCES steps (id) ON DELETE CASCADE,
    pageNumber INTEGER NOT NULL CHECK (pageNumber BETWEEN 1 AND 500),
    ${defineDate('date')} NOT NULL,
    PRIMARY KEY (stepId, pageNumber)
  ) WITHOUT ROWID`,
  `CREATE TABLE deadlines (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    workId TEXT NOT NULL REFERENCES works (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    ${defineDate('date')} NOT NULL,
    time TEXT CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
    isTarget INTEGER NOT NULL CHECK (isTarget IN (0, 1))
  )`,
  'CREATE INDEX deadlinesByWork ON deadlines (workId)',
  'CREATE UNIQUE INDEX targetByWork ON deadlines (workId) WHERE isTarget = 1',
  `CREATE TABLE notes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    workId TEXT NOT NULL REFERENCES works (id) ON DELETE CASCADE,
    stepId TEXT REFERENCES steps (id) ON DELETE SET NULL,
    text TEXT NOT NULL CHECK (text <> ''),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX notesByWork ON notes (workId)',
  'CREATE INDEX notesByStep ON notes (stepId)',
  `CREATE TABLE weekdayHours (
    weekday INTEGER PRIMARY KEY CHECK (weekday BETWEEN 0 AND 6),
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 0 AND 960)
  )`,
  `CREATE TABLE specialDays (
    ${defineDate('date')} NOT NULL PRIMARY KEY,
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 0 AND 960)
  ) WITHOUT ROWID`,
  `CREATE TABLE extraTimes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    ${defineDate('startDate')} NOT NULL,
    ${defineDate('endDate')} NOT NULL,
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 0 AND 960),
    CHECK (startDate <= endDate)
  )`,
];
