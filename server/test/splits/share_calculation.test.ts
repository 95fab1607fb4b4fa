import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateShares } from '../../src/modules/splits/share_calculation.ts';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 500 };

function calculateAmounts(total, participantIds, lines) {
  return calculateShares(total, participantIds, lines).map(({ amount }) => amount);
}

function createLine(unitPrice, participantIds) {
  return { unitPrice, qty: 1, participantIds };
}

function sumNumbers(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

const billArbitrary = fc.integer({ min: 2, max: 10 }).chain((participantCount) => {
  const ids = Array.from({ length: participantCount }, (_, index) => `user-${index}`);
  const line = fc.record({
    unitPrice: fc.integer({ min: 1, max: 1_000_000_000 }),
    qty: fc.integer({ min: 1, max: 99 }),
    participantIds: fc.subarray(ids, { minLength: 1 }),
  });
  return fc.record({ ids: fc.constant(ids), total: fc.nat(1_000_000_000), lines: fc.array(line, { minLength: 1 }) });
});

describe('equal shares', () => {
  it('of 1000 among three are 334, 333 and 333', () => {
    expect(calculateAmounts(1000, ['a', 'b', 'c'])).toEqual([334, 333, 333]);
  });

  it('always sum to the total', () => {
    const property = fc.property(billArbitrary, ({ total, ids }) => {
      expect(sumNumbers(calculateAmounts(total, ids))).toBe(total);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('shares by item', () => {
  it('prorate a fee of 199 and a discount of 100 over 500, 300 and 200', () => {
    const lines = [createLine(500, ['a']), createLine(300, ['b']), createLine(200, ['c'])];
    expect(calculateAmounts(1099, ['a', 'b', 'c'], lines)).toEqual([549, 330, 220]);
  });

  it('divide a shared line equally', () => {
    expect(calculateAmounts(901, ['a', 'b', 'c'], [createLine(901, ['b', 'c'])])).toEqual([0, 451, 450]);
  });

  it('divide a line without participants among everyone', () => {
    expect(calculateAmounts(900, ['a', 'b'], [createLine(600), createLine(300, ['b'])])).toEqual([300, 600]);
  });

  it('divide the fee equally when every line is free', () => {
    expect(calculateAmounts(199, ['a', 'b'], [createLine(0, ['a'])])).toEqual([100, 99]);
  });

  it('always sum to the total', () => {
    const property = fc.property(billArbitrary, ({ total, ids, lines }) => {
      expect(sumNumbers(calculateAmounts(total, ids, lines))).toBe(total);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('are each within one unit of the exact proportion', () => {
    const property = fc.property(billArbitrary, ({ total, ids, lines }) => {
      const subtotal = sumNumbers(lines.map(({ unitPrice, qty }) => unitPrice * qty));
      for (const { userId, amount } of calculateShares(total, ids, lines)) {
        const ownLines = lines.filter(({ participantIds }) => participantIds.includes(userId));
        const ownSubtotal = sumNumbers(
          ownLines.map((line) => (line.unitPrice * line.qty) / line.participantIds.length),
        );
        expect(Math.abs(amount - (total * ownSubtotal) / subtotal)).toBeLessThan(1);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
