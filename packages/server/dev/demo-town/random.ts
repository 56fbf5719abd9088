// A seeded random number generator (Park-Miller), so that every run of the
// generator produces the same town.
import { getElement } from '../../src/common/get-element.js';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export type Range = [minimum: number, maximum: number];

export class Random {
  constructor(private state: number) {}

  drawNumber(...[minimum, maximum]: Range): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * this.state) / MODULUS;
  }

  drawBoolean(probability: number): boolean {
    return this.drawNumber(0, 1) < probability;
  }

  drawSign(): number {
    return this.drawBoolean(0.5) ? 1 : -1;
  }

  drawItem<Item>(items: Item[]): Item {
    return getElement(items, Math.floor(this.drawNumber(0, items.length)));
  }
}
