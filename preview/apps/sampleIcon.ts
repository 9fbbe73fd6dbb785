import type { RawApp } from 'src/types/apps';

/** The label's first letter on a colour of the package's own. An app without a label has no icon. */
export const sampleIcon = ({ label, packageName }: RawApp): string | null => {
  if (!label) return null;
  const hue = [...packageName].reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 360,
    0,
  );
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">' +
    `<rect width="48" height="48" rx="16" fill="hsl(${hue} 58% 44%)"/>` +
    '<text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="22" font-weight="bold" fill="white">' +
    `&#${label.codePointAt(0)};</text></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};
