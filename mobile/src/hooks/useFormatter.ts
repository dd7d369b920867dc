import { useStore } from 'zustand';
import { getFormatter, type Formatter } from '../services/i18n/formatter';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  return getFormatter(useStore(useServices().settings, (settings) => settings.language));
}
