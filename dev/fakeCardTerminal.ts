import type { CardTerminal, ChargeOutcome } from '@muselet/mobile/src/services/services';

export interface FakeCardTerminal extends CardTerminal {
  /** The outcome of the next charges. */
  outcome: ChargeOutcome;
  chargedAmountsCents: number[];
}

export function createFakeCardTerminal(outcome: ChargeOutcome = 'approved'): FakeCardTerminal {
  const terminal: FakeCardTerminal = {
    outcome,
    chargedAmountsCents: [],
    charge(amountCents) {
      const chargeCount = terminal.chargedAmountsCents.push(amountCents);
      return Promise.resolve({
        outcome: terminal.outcome,
        externalRef: terminal.outcome === 'approved' ? `FAKE-${chargeCount}` : null,
      });
    },
  };
  return terminal;
}
