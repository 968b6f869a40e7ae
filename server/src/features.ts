import type { Feature } from './feature';
import { sensorsFeature } from './sensors';
import { statusFeature } from './status';

export const features: Feature[] = [statusFeature, sensorsFeature];
