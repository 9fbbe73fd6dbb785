import { CATEGORIES, type Category } from 'src/types/device';
import { BATTERY_FACTS } from './facts/battery';
import { DEVICE_FACTS } from './facts/device';
import { DISPLAY_FACTS } from './facts/display';
import type { Fact, FactGroup, FactId } from './facts/fact';
import { MEMORY_FACTS } from './facts/memory';
import { OS_FACTS } from './facts/os';
import { STORAGE_FACTS } from './facts/storage';

/** Every fact, in the order that screens and reports show it. */
export const CATALOGUE: Record<Category, FactGroup[]> = {
  os: OS_FACTS,
  device: DEVICE_FACTS,
  display: DISPLAY_FACTS,
  memory: MEMORY_FACTS,
  storage: STORAGE_FACTS,
  battery: BATTERY_FACTS,
};

export const factIdsOf = (category: Category): FactId[] =>
  CATALOGUE[category].flatMap(group => group.facts.map(({ id }) => id));

export const FACT_IDS = CATEGORIES.flatMap(factIdsOf);

export const FACTS = Object.fromEntries(
  Object.values(CATALOGUE).flatMap(groups =>
    groups.flatMap(group => group.facts.map(fact => [fact.id, fact])),
  ),
) as Record<FactId, Fact>;
