export const LEVELS = ['silver', 'gold', 'platinum'] as const;
export type Level = (typeof LEVELS)[number];

export const LEVEL_TERMS: Record<Level, { minCompletedOrders: number; cashbackPct: number }> = {
  silver: { minCompletedOrders: 0, cashbackPct: 1 },
  gold: { minCompletedOrders: 20, cashbackPct: 2 },
  platinum: { minCompletedOrders: 50, cashbackPct: 3 },
};

export function getNextLevel(level: Level): Level | undefined {
  return LEVELS[LEVELS.indexOf(level) + 1];
}

/** The level after `completedOrders` orders. It is never lower than `currentLevel`. */
export function getEarnedLevel(currentLevel: Level, completedOrders: number): Level {
  const higherLevels = LEVELS.slice(LEVELS.indexOf(currentLevel) + 1);
  return higherLevels.findLast((level) => completedOrders >= LEVEL_TERMS[level].minCompletedOrders) ?? currentLevel;
}

export function calculateCashback(subtotal: number, discount: number, level: Level): number {
  return Math.floor(((subtotal - discount) * LEVEL_TERMS[level].cashbackPct) / 100);
}
