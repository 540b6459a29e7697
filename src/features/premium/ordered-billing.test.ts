import { createOrderedBilling } from './ordered-billing';

const FREE = { isPremium: false, productId: null, expiresAt: null, inTrial: false };
const PREMIUM = { ...FREE, isPremium: true, productId: 'annual' };
const PURCHASED = { status: 'purchased', entitlement: PREMIUM };

/** `startRequest` calls a billing method and returns the function that resolves it. */
function createManualStore() {
  const reportedEntitlements = [];
  let resolveLastRequest;
  const sendRequest = () => new Promise((resolve) => (resolveLastRequest = resolve));
  const billing = createOrderedBilling(
    { getEntitlement: sendRequest, purchase: sendRequest, restore: sendRequest },
    (entitlement) => reportedEntitlements.push(entitlement),
  );

  function startRequest(methodName) {
    const request = billing[methodName]();
    const resolveRequest = resolveLastRequest;
    return (response) => {
      resolveRequest(response);
      return request;
    };
  }

  return { reportedEntitlements, startRequest };
}

test.each(['getEntitlement', 'restore'])('a slow %s cannot undo a purchase', async (methodName) => {
  const { reportedEntitlements, startRequest } = createManualStore();
  const resolveSlowRequest = startRequest(methodName);
  const resolvePurchase = startRequest('purchase');
  await resolvePurchase(PURCHASED);
  await resolveSlowRequest(FREE);
  expect(reportedEntitlements).toEqual([PREMIUM]);
});

test.each([
  ['purchase', PURCHASED],
  ['restore', PREMIUM],
])('a check that starts during a %s cannot undo it', async (methodName, response) => {
  const { reportedEntitlements, startRequest } = createManualStore();
  const resolveRequest = startRequest(methodName);
  const resolveCheck = startRequest('getEntitlement');
  await resolveRequest(response);
  await resolveCheck(FREE);
  expect(reportedEntitlements).toEqual([PREMIUM]);
});

test('a check that starts after a purchase reports its expiry', async () => {
  const { reportedEntitlements, startRequest } = createManualStore();
  const resolvePurchase = startRequest('purchase');
  await resolvePurchase(PURCHASED);
  const resolveCheck = startRequest('getEntitlement');
  await resolveCheck(FREE);
  expect(reportedEntitlements).toEqual([PREMIUM, FREE]);
});

test('the older of two checks is dropped when it resolves last', async () => {
  const { reportedEntitlements, startRequest } = createManualStore();
  const resolveOlderCheck = startRequest('getEntitlement');
  const resolveNewerCheck = startRequest('getEntitlement');
  await resolveNewerCheck(FREE);
  await resolveOlderCheck(PREMIUM);
  expect(reportedEntitlements).toEqual([FREE]);
});

test.each(['pending', 'cancelled', 'refused'])('a %s purchase reports nothing', async (status) => {
  const { reportedEntitlements, startRequest } = createManualStore();
  const resolvePurchase = startRequest('purchase');
  await resolvePurchase({ status });
  expect(reportedEntitlements).toEqual([]);
});
