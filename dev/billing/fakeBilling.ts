import axios from 'axios';

import type { Billing } from '../../lib/billing/billing';
import { createStoreBilling } from '../../lib/billing/storeBilling';

const REQUEST_TIMEOUT_MILLISECONDS = 5000;

/** The production billing, with HTTP calls to the fake store at `fakeServerUrl` in place of the native module. */
export function createFakeBilling(fakeServerUrl: string): Billing {
  const client = axios.create({ baseURL: `${fakeServerUrl}/store`, timeout: REQUEST_TIMEOUT_MILLISECONDS });

  async function callStore<Result>(method: keyof Billing): Promise<Result> {
    const response = await client.post<{ result: Result }>(method, '', {
      headers: { 'Content-Type': 'text/plain' },
    });
    return response.data.result;
  }

  return createStoreBilling('fake-pass', {
    isAvailable: () => callStore('isAvailable'),
    purchase: () => callStore('purchase'),
    restore: () => callStore('restore'),
  });
}
