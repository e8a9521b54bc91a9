import { getSavingPercent } from './planPricing';

test.each([
  [5.99, 39.99, 44],
  [5, 60, 0],
  [5, 70, 0],
])('%d a month against %d a year saves %i percent', (monthlyPrice, yearlyPrice, expectedPercent) => {
  const yearlyPlan = { id: 'yearly', price: yearlyPrice };

  expect(getSavingPercent(yearlyPlan, [yearlyPlan, { id: 'monthly', price: monthlyPrice }])).toBe(expectedPercent);
});

test('there is no saving when the store has no monthly plan', () => {
  const yearlyPlan = { id: 'yearly', price: 39.99 };

  expect(getSavingPercent(yearlyPlan, [yearlyPlan])).toBe(0);
});
