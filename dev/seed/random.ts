import seedrandom from 'seedrandom';

/** A seeded source of random choices. */
export class Random {
  readonly nextFraction: () => number;

  constructor(seed: string | number) {
    this.nextFraction = seedrandom(String(seed));
  }

  /** Both bounds are included. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** With `skew` above 1, earlier values are picked more often. */
  pickValue<Value>(values: readonly Value[], skew = 1): Value {
    const value = values[Math.floor(this.nextFraction() ** skew * values.length)];
    if (value === undefined) throw new RangeError('values must not be empty');
    return value;
  }
}
