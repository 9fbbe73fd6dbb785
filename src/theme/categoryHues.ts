import type { Category } from 'src/types/device';
import type { HueName } from './palette';

/** A category keeps its hue on every screen and under every accent. */
export const CATEGORY_HUES: Record<Category, HueName> = {
  os: 'accent',
  device: 'blue',
  display: 'pink',
  memory: 'purple',
  storage: 'orange',
  battery: 'lime',
};
