const numberFormats = new Map<string, Intl.NumberFormat>();

/** Cached, because Hermes calls into the platform to construct each `Intl.NumberFormat`. */
export function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = JSON.stringify([languageTag, options]);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}
