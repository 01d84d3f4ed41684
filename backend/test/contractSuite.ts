import { createFakeBackend } from '@muselet/dev/fakeApi';
import type { Backend } from '@muselet/dev/localBackend';
import { buildRefund, ROUTES, type Api, type Sale, type SaleDraft } from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import { describe } from 'vitest';
import { setUpTestBackend } from './testBackend';

const CONTRACT_START_TIME = '2027-01-30T10:00:00.000Z';

/** Stops the clock, and makes every request throw if its response does not match the route's output schema. */
function prepareBackend({ api, mailer, clock }: Backend): Backend {
  const request: Api['request'] = async (name, input, credentials) => {
    const output = await api.request(name, input, credentials);
    ROUTES[name].output.parse(output);
    return output;
  };
  clock.setTime(CONTRACT_START_TIME);
  return { api: { request }, mailer, clock };
}

/** Declares the same tests for the fake API and for the HTTP client with the real backend. */
export function describeContract(declareTests: (getBackend: () => Backend) => void): void {
  describe('fake API', () => declareTests(() => prepareBackend(createFakeBackend())));
  describe('real backend', () => {
    const backend = setUpTestBackend();
    declareTests(() => prepareBackend(backend));
  });
}

export function buildFullRefund(original: Sale): SaleDraft {
  const qtyByLineId = Object.fromEntries(original.lines.map(({ id, qty }) => [id, qty]));
  const request = { qtyByLineId, reason: 'returned', shouldRestock: true, method: null } as const;
  return buildRefund({ original, refunds: [] }, request, randomUUID);
}
