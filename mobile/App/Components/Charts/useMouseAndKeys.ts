import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';
import type { ChartControl } from './useChartControl';

/** Gives the ref for the touch surface. Only the browser has anything to attach to it. */
export const useMouseAndKeys: (control: ChartControl) => Ref<ComponentRef<typeof View>> = () =>
  null;
