import type { Plan } from '@/types/adapters/account';

const MONTHS_PER_YEAR = 12;

export function getMonthlyPrice(plan: Plan): number {
  return plan.id === 'yearly' ? plan.price / MONTHS_PER_YEAR : plan.price;
}

/** Compares `plan` with the monthly plan. Rounds down, so that the saving is never overstated. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPrice = plans.find(({ id }) => id === 'monthly')?.price;
  return monthlyPrice ? Math.max(0, Math.floor(100 - (100 * getMonthlyPrice(plan)) / monthlyPrice)) : 0;
}
