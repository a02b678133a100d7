import { getCurrencyDigits } from '../../../src/utils/decimal/getCurrencyDigits';
import { calculateTotals } from '../../../src/utils/pricing/calculateTotals';

type Input = Parameters<typeof calculateTotals>[0];

function buildLine(unitPrice: string, quantity = '1', isTaxable = true) {
  return { quantity, unitPrice, isTaxable };
}

function calculateWithDefaults(input: Partial<Input>) {
  return calculateTotals({
    lines: [],
    discount: { type: 'fixed', value: '0' },
    taxPercent: '0',
    currencyDigits: 2,
    ...input,
  });
}

test.each([
  ['9.975', '8180', '815.96'],
  ['9.975', '140', '13.97'],
  ['7.5', '101', '7.58'],
])(
  'calculateTotals rounds %s percent tax on %s half-up to %s',
  (taxPercent, price, expectedTax) => {
    expect(calculateWithDefaults({ lines: [buildLine(price)], taxPercent }).taxAmount).toBe(
      expectedTax,
    );
  },
);

test('calculateTotals rounds tax to whole yen', () => {
  const input = {
    lines: [buildLine('1667')],
    taxPercent: '20',
    currencyDigits: getCurrencyDigits('JPY'),
  };

  expect(calculateWithDefaults(input).taxAmount).toBe('333');
});

test('calculateTotals keeps a unit price below one cent', () => {
  expect(calculateWithDefaults({ lines: [buildLine('0.045', '1000')] }).total).toBe('45.00');
});

test('calculateTotals gives exactly 0 for a 100% discount on a rounded line', () => {
  const totals = calculateWithDefaults({
    lines: [buildLine('64.22', '2.25')],
    discount: { type: 'percent', value: '100' },
  });

  expect(totals.total).toBe('0.00');
});

test('calculateTotals taxes the amount after a fixed discount', () => {
  const totals = calculateWithDefaults({
    lines: [buildLine('45', '3')],
    discount: { type: 'fixed', value: '60' },
    taxPercent: '21',
  });

  expect(totals.total).toBe('90.75');
});

test('calculateTotals allocates a fixed discount pro rata', () => {
  const lines = [buildLine('400'), buildLine('600', '1', false)];

  expect(
    calculateWithDefaults({ lines, discount: { type: 'fixed', value: '100' }, taxPercent: '7' })
      .total,
  ).toBe('925.20');
});

test('calculateTotals caps a discount at the subtotal', () => {
  const totals = calculateWithDefaults({
    lines: [buildLine('40')],
    discount: { type: 'fixed', value: '60' },
    taxPercent: '7',
  });

  expect(totals).toMatchObject({ discountAmount: '40.00', isDiscountCapped: true, total: '0.00' });
});
