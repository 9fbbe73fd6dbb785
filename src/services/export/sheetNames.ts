const MAX_LENGTH = 31;
const RESERVED = 'history';
const FALLBACK = 'Sensor';

/** Excel counts UTF-16 units, and refuses an apostrophe at either end. */
const fit = (name: string, length: number): string =>
  name
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/^['\s]+|['\s]+$/g, '');

/** Names that Excel accepts for sheets, unique ignoring case. */
export const sheetNames = (titles: string[]): string[] => {
  const taken = new Set([RESERVED]);
  return titles.map(title => {
    // eslint-disable-next-line no-control-regex
    const allowed = title.replace(/[\\/?*[\]:\u0000-\u001F\u007F]/g, ' ');
    const base = fit(allowed.trim(), MAX_LENGTH) || FALLBACK;
    let name = base;
    for (let copy = 2; taken.has(name.toLowerCase()); copy++) {
      const suffix = ` (${copy})`;
      name = fit(base, MAX_LENGTH - suffix.length) + suffix;
    }
    taken.add(name.toLowerCase());
    return name;
  });
};
