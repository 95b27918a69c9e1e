// A part that continues the street: "Apt 4", "#12", or a Spanish house number or floor ("3º B").
const UNIT_PATTERN = /^((apt|apartment|flat|floor|piso|suite|ste|unit)\b|#|\d{1,3}(\D|$))/i;
const US_CITY_LINE_PATTERN = /^([^,]+?),? ([A-Z]{2}),? (\d{5}(?:-\d{4})?)\b/;
const EUROPEAN_CITY_LINE_PATTERN = /^(\d{4,5}),? ([^,]+)/;

export interface AddressParts {
  street: string;
  /** Everything after the street. */
  cityLine: string;
  city?: string;
  state?: string;
  postalCode?: string;
}

/** Splits an address that is typed on several lines or with commas. */
export function splitAddress(address: string): AddressParts {
  const parts = address
    .split(/[\n,]/)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  // "Flat 2, 10 High Street" and "Flat 2, Rose Lane" start with the unit.
  let cityIndex = /^\D/.test(address) && UNIT_PATTERN.test(address) ? 2 : 1;
  while (cityIndex < parts.length && UNIT_PATTERN.test(parts[cityIndex])) {
    cityIndex += 1;
  }
  const street = parts.slice(0, cityIndex).join(', ');
  const cityLine = parts.slice(cityIndex).join(', ');

  const usMatch = US_CITY_LINE_PATTERN.exec(cityLine);
  if (usMatch) {
    return { street, cityLine, city: usMatch[1], state: usMatch[2], postalCode: usMatch[3] };
  }
  const europeanMatch = EUROPEAN_CITY_LINE_PATTERN.exec(cityLine);
  if (europeanMatch) {
    return { street, cityLine, postalCode: europeanMatch[1], city: europeanMatch[2] };
  }
  return { street, cityLine };
}
