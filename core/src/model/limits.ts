const KIB = 1024;

/** Past one of these, a request is refused with a message that names it. */
export const limits = {
  batchReadings: 5000,
  batchBytes: 8 * KIB * KIB,
  extraBytes: KIB,
  bodyBytes: 256 * KIB,
  pageRows: 10_000,
  seriesPoints: 2000,
  exportPartRows: 100_000,
  aheadOfServerMs: 5 * 60_000,
  sensorsPerAccount: 200,
  usersPerAccount: 25,
  devicesPerAccount: 50,
  dosesPerDay: 24,
  nameCharacters: 40,
} as const;
