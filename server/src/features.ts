import type { Feature } from './feature';
import { listeningFeature } from './listening';
import { previewFeature } from './preview';
import { sensorsFeature } from './sensors';
import { statusFeature } from './status';

export const features: Feature[] = [
  statusFeature,
  previewFeature,
  sensorsFeature,
  listeningFeature,
];
