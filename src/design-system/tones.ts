/** Each tone is also the colour token of its text. */
export const TONE_SURFACE_CLASSES = {
  good: 'bg-goodWash border-goodLine',
  caution: 'bg-cautionWash border-cautionLine',
  danger: 'bg-dangerWash border-dangerLine',
  note: 'bg-noteWash border-noteLine',
  quiet: 'bg-quietWash border-quietLine',
};

export type Tone = keyof typeof TONE_SURFACE_CLASSES;

export interface StatusLabel {
  label: string;
  tone: Tone;
}
