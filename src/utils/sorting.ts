import { compareText } from './text';

export function sortByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((left, right) => compareText(left.name, right.name));
}
