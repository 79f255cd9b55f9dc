/** Returns NaN past `maxFractionDigits`, so that "1.250", which means 1250 in Turkish, is never read as 1.25. */
export function parseNumber(text: string, maxFractionDigits = Infinity): number {
  const [, integer, fraction = ''] = /^(\d+)(?:[.,](\d+))?$/.exec(text.trim()) ?? [];
  return integer && fraction.length <= maxFractionDigits ? Number(`${integer}.${fraction}`) : NaN;
}

export function parseInteger(text: string): number {
  return parseNumber(text, 0);
}
