import type { Billing } from '../billing';
import { createStoreBilling, type StoreBillingModule } from '../storeBilling';

const PRODUCT_ID = 'supporter.pass';
const UNAVAILABLE_RESULTS = [false, 'unavailable', 'unavailable'];

function callEveryMethod(billing: Billing) {
  return Promise.all([billing.isAvailable(), billing.purchase(), billing.restore()]);
}

function createNativeModule() {
  return {
    isAvailable: jest.fn().mockResolvedValue(true),
    purchase: jest.fn().mockResolvedValue('cancelled'),
    restore: jest.fn().mockResolvedValue('owned'),
  } satisfies StoreBillingModule;
}

it('passes the product id to the native module and returns its results', async () => {
  const nativeModule = createNativeModule();
  expect(await callEveryMethod(createStoreBilling(PRODUCT_ID, nativeModule))).toEqual([
    true,
    'cancelled',
    'owned',
  ]);
  for (const method of Object.values(nativeModule)) expect(method).toHaveBeenCalledWith(PRODUCT_ID);
});

it('is unavailable in a build without the native module', async () => {
  expect(await callEveryMethod(createStoreBilling(PRODUCT_ID))).toEqual(UNAVAILABLE_RESULTS);
});

it('is unavailable without a product id', async () => {
  expect(await callEveryMethod(createStoreBilling(undefined, createNativeModule()))).toEqual(
    UNAVAILABLE_RESULTS,
  );
});

it('reports a StoreKit error as unavailable', async () => {
  const nativeModule = createNativeModule();
  for (const method of Object.values(nativeModule)) method.mockRejectedValue(new Error('networkError'));
  expect(await callEveryMethod(createStoreBilling(PRODUCT_ID, nativeModule))).toEqual(UNAVAILABLE_RESULTS);
});
