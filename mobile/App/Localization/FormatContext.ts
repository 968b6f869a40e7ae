import { createContext, useContext } from 'react';
import type { AppFormat } from './appFormat';

export const FormatContext = createContext<AppFormat | null>(null);

export function useFormat(): AppFormat {
  const format = useContext(FormatContext);
  if (!format) {
    throw new Error('useFormat needs a FormatContext above it.');
  }
  return format;
}
