import type { FactGroup } from 'src/services/device/facts/fact';

const PICTURE_ROWS = 5;

/** Each group goes to the shortest column so far. The first column starts with the picture. */
export const dealIntoColumns = (
  groups: FactGroup[],
  count: number,
): FactGroup[][] => {
  const columns = Array.from({ length: count }, (_, index) => ({
    rows: index === 0 ? PICTURE_ROWS : 0,
    groups: [] as FactGroup[],
  }));
  for (const group of groups) {
    const shortest = columns.reduce((best, column) =>
      column.rows < best.rows ? column : best,
    );
    shortest.groups.push(group);
    shortest.rows += group.facts.length + 1;
  }
  return columns.map(column => column.groups);
};
