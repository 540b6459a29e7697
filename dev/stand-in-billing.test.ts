import { createStandInBilling } from './stand-in-billing';

const PRODUCT_ID = 'cabletally.monthly';

afterEach(() => jest.useRealTimers());

test.each([
  ['free', { isPremium: false, inTrial: false, expiresAt: null }],
  ['trial', { isPremium: true, inTrial: true }],
  ['premium', { isPremium: true, inTrial: false }],
  ['expired', { isPremium: false, inTrial: false, expiresAt: expect.any(Number) }],
])('plan %s has the matching entitlement', async (plan, expected) => {
  expect(await createStandInBilling({ plan }).getEntitlement()).toMatchObject(expected);
});

test.each([
  ['free', true],
  ['expired', false],
])('a purchase on plan %s has inTrial %s', async (plan, inTrial) => {
  const { entitlement } = await createStandInBilling({ plan }).purchase(PRODUCT_ID);
  expect(entitlement).toMatchObject({ isPremium: true, productId: PRODUCT_ID, inTrial });
});

test.each(['refused', 'pending', 'cancelled'])(
  'a %s purchase leaves the plan unchanged',
  async (behavior) => {
    const billing = createStandInBilling({ behavior });
    expect(await billing.purchase(PRODUCT_ID)).toEqual({ status: behavior });
    expect((await billing.getEntitlement()).isPremium).toBe(false);
  },
);

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects when the store is unreachable',
  async (methodName) => {
    const billing = createStandInBilling({ behavior: 'unreachable' });
    await expect(billing[methodName](PRODUCT_ID)).rejects.toThrow('unreachable');
  },
);

test('a slow store responds after 3 seconds', async () => {
  jest.useFakeTimers();
  const onResponse = jest.fn();
  createStandInBilling({ behavior: 'slow' }).getProducts().then(onResponse);
  await jest.advanceTimersByTimeAsync(2999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});
