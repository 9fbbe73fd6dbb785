const channel = (hex: string, index: number): number =>
  parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);

/** The opaque colour seen when `over` lies on `under` at the given opacity. */
export const blend = (under: string, over: string, opacity: number): string =>
  `#${[0, 1, 2]
    .map(index =>
      Math.round(
        channel(under, index) * (1 - opacity) + channel(over, index) * opacity,
      )
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;
