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
  /** Milliseconds since the Unix epoch. */
  expiresAt: number | null;
  inTrial: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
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
