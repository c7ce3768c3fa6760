import { hash } from 'node:crypto';

/** Chance that falls the same way each time. */
export class Dice {
  private rolls = 0;

  /** From 0 up to, but not including, 1. */
  roll(): number {
    return hash('md5', String(this.rolls++), 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** A whole number; both ends are included. */
  between(min: number, max: number): number {
    return min + Math.floor(this.roll() * (max - min + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const ranked = items.map((item) => ({ item, rank: this.roll() }));
    return ranked.sort((a, b) => a.rank - b.rank).map(({ item }) => item);
  }
}
