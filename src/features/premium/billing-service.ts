import { createContext } from 'react';

export interface Product {
  id: string;
  period: 'annual' | 'monthly';
  /** The amount billed each period, as the store formats it. */
  price: string;
  /** Zero when the user is not eligible for a free trial. */
  trialDays: number;
}

export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  /** The end of the paid period or of the store's own billing grace, in Unix milliseconds. */
  expiresAt: number | null;
  inTrial: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** Awaits an approval or a deferred payment. A later `getEntitlement` reports the outcome. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** The app store, as an entry point provides it. Every method rejects when it is unreachable. */
export interface BillingService {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

/** Null in a build without billing. */
export const BillingServiceContext = createContext<BillingService | null>(null);
