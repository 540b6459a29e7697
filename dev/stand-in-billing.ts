import type { BillingService, Entitlement, Product } from '@/features/premium/billing-service';
import { waitForTimeout } from '@/utils/delay';

export const PLANS = ['free', 'trial', 'premium', 'expired'] as const;
export const STORE_BEHAVIORS = [
  'ok',
  'slow',
  'unreachable',
  'refused',
  'pending',
  'cancelled',
  'silent',
] as const;

type Plan = (typeof PLANS)[number];
type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 7;
const SLOW_RESPONSE_MS = 3000;

const ANNUAL_PRODUCT = { id: 'cabletally.annual', period: 'annual', price: '€19.99' } as const;
const MONTHLY_PRODUCT = { id: 'cabletally.monthly', period: 'monthly', price: '€2.99' } as const;
const DAYS_UNTIL_EXPIRY = { trial: TRIAL_DAYS, premium: 365, expired: -1 };

interface StandInOptions {
  plan?: Plan;
  behavior?: StoreBehavior;
  isOnline?: () => boolean;
  onPlanChange?: (plan: Plan) => void;
}

interface StandInBilling extends BillingService {
  setPlan: (plan: Plan) => void;
  setBehavior: (behavior: StoreBehavior) => void;
}

/** A local store that charges nothing. */
export function createStandInBilling(options: StandInOptions = {}): StandInBilling {
  let { plan = 'free', behavior = 'ok' } = options;
  let productId: string = ANNUAL_PRODUCT.id;
  options.onPlanChange?.(plan);

  function setPlan(nextPlan: Plan): void {
    plan = nextPlan;
    options.onPlanChange?.(plan);
  }

  async function connectToStore(): Promise<void> {
    if (behavior === 'silent') await new Promise<never>(() => undefined);
    if (behavior === 'slow') await waitForTimeout(SLOW_RESPONSE_MS);
    if (behavior === 'unreachable' || options.isOnline?.() === false) {
      throw new Error('The stand-in store is unreachable');
    }
  }

  function buildEntitlement(): Entitlement {
    if (plan === 'free')
      return { isPremium: false, productId: null, expiresAt: null, inTrial: false };
    const expiresAt = Date.now() + DAYS_UNTIL_EXPIRY[plan] * DAY_MS;
    return { isPremium: plan !== 'expired', productId, expiresAt, inTrial: plan === 'trial' };
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return buildEntitlement();
  }

  return {
    setPlan,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    getEntitlement,
    restore: getEntitlement,
    async getProducts(): Promise<Product[]> {
      await connectToStore();
      const trialDays = plan === 'free' ? TRIAL_DAYS : 0;
      return [ANNUAL_PRODUCT, MONTHLY_PRODUCT].map((product) => ({ ...product, trialDays }));
    },
    async purchase(purchasedProductId) {
      await connectToStore();
      if (behavior === 'refused' || behavior === 'pending' || behavior === 'cancelled') {
        return { status: behavior };
      }
      productId = purchasedProductId;
      setPlan(plan === 'free' ? 'trial' : 'premium');
      return { status: 'purchased', entitlement: buildEntitlement() };
    },
  };
}
