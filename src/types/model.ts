export const QUALITIES = ['fast', 'balanced', 'accurate'] as const;
export type Quality = (typeof QUALITIES)[number];

/** The model to recognize with. Fast is bundled with the app and has no `uri`. */
export interface ModelSource {
  quality: Quality;
  uri: string | null;
}
