/** Three sample phones, a dump file, or the computer that serves the preview. */
export type PhoneKind = 'flagship' | 'old' | 'bare' | 'dump' | 'computer';

export interface Phone {
  kind: PhoneKind;
}
