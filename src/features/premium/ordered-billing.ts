import type { BillingService, Entitlement } from './billing-service';

/**
 * Wraps `billing` so that its entitlements reach `onEntitlement` in order, without stale responses.
 * A check is ordered by its start. A successful purchase or restore is ordered by its end, because
 * the store's own dialog sends the app to the foreground, which starts a check in the meantime.
 */
export function createOrderedBilling(
  billing: BillingService,
  onEntitlement: (entitlement: Entitlement) => void,
): BillingService {
  let lastSequence = 0;
  let reportedSequence = 0;

  function allocateSequence(): number {
    lastSequence += 1;
    return lastSequence;
  }

  function reportEntitlement(entitlement: Entitlement, sequence: number): void {
    if (sequence < reportedSequence) return;
    reportedSequence = sequence;
    onEntitlement(entitlement);
  }

  return {
    getProducts: () => billing.getProducts(),
    async getEntitlement() {
      const sequence = allocateSequence();
      const entitlement = await billing.getEntitlement();
      reportEntitlement(entitlement, sequence);
      return entitlement;
    },
    async restore() {
      const sequence = allocateSequence();
      const entitlement = await billing.restore();
      reportEntitlement(entitlement, entitlement.isPremium ? allocateSequence() : sequence);
      return entitlement;
    },
    async purchase(productId) {
      const result = await billing.purchase(productId);
      if (result.status === 'purchased') reportEntitlement(result.entitlement, allocateSequence());
      return result;
    },
  };
}
