import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

/** Returns a title such as "Scan 2027-01-07 14.30", with the time at which the screen opened. */
export function useDatedTitle(prefix: string): string {
  const [date] = useState(() => new Date());
  return `${prefix} ${lightFormat(date, 'yyyy-MM-dd HH.mm')}`;
}
