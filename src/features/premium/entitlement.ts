import { defineDeviceState } from '@/utils/database/device-state';

import type { Entitlement } from './billing-service';

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

export interface CachedEntitlement extends Entitlement {
  checkedAt: number;
}

export const entitlementCache = defineDeviceState<CachedEntitlement>('entitlement');

/** A store that answers "expired" clears `isPremium`, so the grace covers only an unreachable one. */
export function hasPremiumAccess(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.isPremium) return false;
  return entitlement.expiresAt === null || now <= entitlement.expiresAt + GRACE_PERIOD_MS;
}

/** `unconfirmed`: the grace period ended before the store could be reached. */
type SubscriptionStatus = 'free' | 'trial' | 'active' | 'expired' | 'unconfirmed';

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  hasAccess: boolean,
): SubscriptionStatus {
  if (!entitlement) return 'free';
  if (hasAccess) return entitlement.inTrial ? 'trial' : 'active';
  if (entitlement.isPremium) return 'unconfirmed';
  return entitlement.expiresAt === null ? 'free' : 'expired';
}
