import type { Plan } from '../../types/billing';

const MONTHS = { month: 1, year: 12 };

export const formatPrice = ({ price, currency }: Pick<Plan, 'price' | 'currency'>): string =>
    price.toLocaleString(undefined, { style: 'currency', currency });

export const monthlyPrice = ({ price, period }: Plan): number => price / MONTHS[period];

/** Against the dearest plan by the month, and rounded down. */
export const percentSaved = (plan: Plan, plans: readonly Plan[]): number =>
    Math.floor(100 * (1 - monthlyPrice(plan) / Math.max(...plans.map(monthlyPrice))));
