const VERSION_BY_API: Record<number, string> = {
  26: '8',
  28: '9',
  29: '10',
  30: '11',
  31: '12',
  32: '12L',
  33: '13',
  34: '14',
  35: '15',
  36: '16',
};

export const androidVersionOf = (apiLevel: number): string | undefined =>
  VERSION_BY_API[apiLevel];
