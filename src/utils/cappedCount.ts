const COUNT_CAP = 100;

/** Formats a count that the server stops at `COUNT_CAP`. */
export const formatCappedCount = (count: number): string => (count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`);
