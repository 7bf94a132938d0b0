import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniformly distributed integer in 0..length − 1. */
export type RandomIndexSource = (length: number) => number;

export function createRandomIndexSource(seed: number): RandomIndexSource {
  const generator = xoroshiro128plus(seed);
  return (length) => uniformInt(generator, 0, length - 1);
}

export function shuffleItems<Item>(
  items: readonly Item[],
  getRandomIndex: RandomIndexSource,
): Item[] {
  return items
    .map((item) => ({ item, rank: getRandomIndex(2 ** 30) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
