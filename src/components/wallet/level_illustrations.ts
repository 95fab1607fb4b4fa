import type { IllustrationName } from '@/constants/illustrations';
import type { Level } from '@/generated/api';

export const ILLUSTRATION_BY_LEVEL: Record<Level, IllustrationName> = {
  silver: 'silverMedal',
  gold: 'goldMedal',
  platinum: 'gemStone',
};
