import type { Phone } from './phone';

export const SAMPLE_PHONES = {
  flagship: { kind: 'flagship' },
  old: { kind: 'old' },
  bare: { kind: 'bare' },
} satisfies Record<string, Phone>;
