import type { CardTerminal, ChargeOutcome, ChargeResult } from '../services';

/** The cashier keys the amount into the shop's bank terminal and reports the outcome in the app. */
export class ManualCardTerminal implements CardTerminal {
  private resolveCharge: ((result: ChargeResult) => void) | null = null;

  charge(): Promise<ChargeResult> {
    return new Promise((resolve) => {
      this.resolveCharge = resolve;
    });
  }

  reportOutcome(outcome: ChargeOutcome): void {
    this.resolveCharge?.({ outcome, externalRef: null });
    this.resolveCharge = null;
  }
}
