const MAX_BASE_NAME_LENGTH = 80;

/** Joins `parts` into an ASCII name that is valid in any file system, URI or attachment. */
export function createPdfFileName(parts: readonly string[]): string {
  const baseName = parts
    .join('-')
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/^-|-$/g, '');
  return `${baseName}.pdf`;
}
