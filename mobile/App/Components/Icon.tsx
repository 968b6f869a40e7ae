import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { usePalette } from '../Theme';
import type { Tone } from './AppText';

interface Props {
  /** A Material Design Icons name. Sensor types name theirs in `core`, which has no glyph list. */
  name: string;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text' }: Props) {
  const color = usePalette()[tone];
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      size={size}
      color={color}
    />
  );
}
