const PRICING_SETTINGS_COLUMNS = `
    laborMode TEXT NOT NULL,
    panelRate TEXT,
    panelTypeRates TEXT NOT NULL,
    areaRate TEXT,
    areaRateUnit TEXT NOT NULL,
    hourlyRate TEXT,
    markupPercent TEXT NOT NULL,
    areMaterialsIncluded INTEGER NOT NULL,
    jobMinimum TEXT NOT NULL,
    taxPercent TEXT NOT NULL,
    taxLabel TEXT NOT NULL,
    isLaborTaxable INTEGER NOT NULL,
    depositPercent TEXT NOT NULL,
    quoteLayout TEXT NOT NULL,
    warrantyText TEXT NOT NULL`;

export const migration1: string[] = [
  `CREATE TABLE business (
    id TEXT PRIMARY KEY CHECK (id = 'business'),
    name TEXT NOT NULL,
    licenseNumber TEXT NOT NULL,
    taxNumber TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    address TEXT NOT NULL,
    logoPath TEXT,
    currency TEXT NOT NULL,
    defaultUnits TEXT NOT NULL,
    cutAllowanceUm INTEGER NOT NULL,
    termsText TEXT NOT NULL,
    signatureNotice TEXT NOT NULL,
    nextQuoteNo INTEGER NOT NULL,
    editedAt TEXT,${PRICING_SETTINGS_COLUMNS}
  ) STRICT`,

  `CREATE TABLE materials (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    unit TEXT NOT NULL,
    unitCost TEXT NOT NULL,
    rollWidthsUm TEXT NOT NULL,
    rollLengthUm INTEGER,
    wastePercent TEXT NOT NULL,
    upchargePercent TEXT NOT NULL,
    isArchived INTEGER NOT NULL,
    isSample INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE savedCharges (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    unitPrice TEXT NOT NULL,
    isTaxable INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    customerName TEXT NOT NULL,
    siteAddress TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    enclosureType TEXT NOT NULL,
    units TEXT NOT NULL,
    status TEXT NOT NULL,
    isSample INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE estimates (
    projectId TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
    hours TEXT,
    discountType TEXT NOT NULL,
    discountValue TEXT NOT NULL,
    wasteOverrides TEXT NOT NULL,${PRICING_SETTINGS_COLUMNS}
  ) STRICT`,

  // parentSectionId is deferred so that a roof can be inserted before its parent.
  `CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    kind TEXT NOT NULL,
    turnDegrees REAL,
    parentSectionId TEXT REFERENCES sections (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    pitchDegrees REAL NOT NULL
  ) STRICT`,
  'CREATE INDEX sectionsByProject ON sections (projectId, sortOrder)',
  'CREATE INDEX sectionsByParent ON sections (parentSectionId)',

  `CREATE TABLE panels (
    id TEXT PRIMARY KEY,
    sectionId TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    panelType TEXT NOT NULL,
    isStacked INTEGER NOT NULL,
    shape TEXT NOT NULL,
    widthUm INTEGER,
    heightUm INTEGER,
    topWidthUm INTEGER,
    customAreaUm2 INTEGER,
    perimeterUm INTEGER,
    alignment TEXT,
    isRotated INTEGER NOT NULL,
    dimensionSource TEXT NOT NULL,
    damage TEXT NOT NULL,
    action TEXT NOT NULL,
    meshMaterialId TEXT REFERENCES materials (id),
    splineMaterialId TEXT REFERENCES materials (id),
    laborOverride TEXT,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX panelsBySection ON panels (sectionId, sortOrder)',
  'CREATE INDEX panelsByMesh ON panels (meshMaterialId)',
  'CREATE INDEX panelsBySpline ON panels (splineMaterialId)',

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    panelId TEXT NOT NULL REFERENCES panels (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    filePath TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    isIncludedInQuote INTEGER NOT NULL,
    caption TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX photosByPanel ON photos (panelId, sortOrder)',

  `CREATE TABLE jobCharges (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    label TEXT NOT NULL,
    quantity TEXT NOT NULL,
    unitPrice TEXT NOT NULL,
    isTaxable INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX jobChargesByProject ON jobCharges (projectId, sortOrder)',

  `CREATE TABLE quoteOptions (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    name TEXT NOT NULL,
    meshMaterialId TEXT REFERENCES materials (id),
    scope TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX quoteOptionsByProject ON quoteOptions (projectId, sortOrder)',
  'CREATE INDEX quoteOptionsByMesh ON quoteOptions (meshMaterialId)',

  // Two phones can issue the same quoteNo and version and then merge, so neither is unique.
  // snapshot is the last column so that SQLite reads the others without loading it.
  `CREATE TABLE quoteVersions (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    quoteNo TEXT NOT NULL,
    version INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    validUntil TEXT NOT NULL,
    status TEXT NOT NULL,
    acceptedOptionIndex INTEGER,
    currency TEXT NOT NULL,
    total TEXT NOT NULL,
    pdfPath TEXT NOT NULL,
    snapshot TEXT NOT NULL
  ) STRICT`,
  // It covers the project list, which then reads no page that holds a snapshot.
  `CREATE INDEX quoteVersionsByProject
    ON quoteVersions (projectId, version, createdAt, status, quoteNo, total, currency)`,

  `CREATE TABLE acceptances (
    id TEXT PRIMARY KEY,
    quoteVersionId TEXT NOT NULL REFERENCES quoteVersions (id) ON DELETE CASCADE,
    optionIndex INTEGER NOT NULL,
    signerName TEXT NOT NULL,
    signedAt TEXT NOT NULL,
    pdfPath TEXT NOT NULL,
    signatureStrokes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX acceptancesByQuoteVersion ON acceptances (quoteVersionId)',
];
