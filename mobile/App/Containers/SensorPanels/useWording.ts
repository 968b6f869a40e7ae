import { useTranslation } from 'react-i18next';
import { useFormat } from '../../Localization/FormatContext';
import { useNow } from '../../Stores/useNow';
import type { Wording } from './SensorPanel';

export function useWording(): Wording {
  const { t } = useTranslation();
  return { t, format: useFormat(), now: useNow() };
}
