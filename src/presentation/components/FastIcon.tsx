import type { Fast } from '../../core/day/dayEntry';
import { Icon } from './Icon';

const FAST_ICONS = { dairy: 'cheese', fish: 'fish', fast: 'tint', strict: 'leaf' };

export function FastIcon({ fast, size = 12 }: { fast: Fast; size?: number }) {
  return fast === 'none' ? null : <Icon name={FAST_ICONS[fast]} size={size} />;
}
