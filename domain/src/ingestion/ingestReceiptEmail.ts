import type { ReceiptEmail } from '../receipt/receiptEmail';
import type { IngestOutcome, PushContext } from './pushState';

export function ingestReceiptEmail({ state, changes }: PushContext, request: ReceiptEmail): IngestOutcome {
  if (!state.sales.has(request.saleId)) return { code: 'unknown_reference' };
  if (!state.receiptEmailIds.has(request.id)) {
    state.receiptEmailIds.add(request.id);
    changes.receiptEmails.push(request);
  }
  return { revision: state.counters.revision };
}
