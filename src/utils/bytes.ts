const UNITS = ['B', 'KB', 'MB', 'GB'];

/** Decimal units, with one decimal place below 100: "210 KB", "2.4 MB", "1 GB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
