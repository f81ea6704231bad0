export interface Palette {
  canvas: string;
  card: string;
  inset: string;
  hairline: string;
  groove: string;
  text: string;
  secondary: string;
  caption: string;
  /** Too faint for text. */
  decoration: string;
  button: string;
  onButton: string;
  vermilion: string;
  vermilionText: string;
  onVermilion: string;
  caution: string;
  /** What is right: a pass, a finished part, the stroke as it should be. */
  good: string;
  dockTint: string;
  dockEdge: string;
  levelLabels: Record<keyof typeof LEVEL_HUES, string>;
}

export const LEVEL_HUES = { N5: '#3f6b39', N4: '#6b5a2e', N3: '#8a5a00', N2: '#9a3e1e', N1: '#6e2f4c' };

/** Fills that carry a white label by day and night. */
export const GRADE_FILLS = { red: '#b84238', amber: '#956d23', green: '#3b7a40', blue: '#2e5c8a' };
export const ON_GRADE = '#ffffff';

export const BACKDROP = 'rgba(0, 0, 0, 0.45)';

export const COVERS = [
  { fill: '#21385c', glyph: '#e7dcc2' },
  { fill: '#6b2a5e', glyph: '#f6e2ef' },
  { fill: '#4e8088', glyph: '#e9f6f1' },
  { fill: '#7a5a2e', glyph: '#f4e9d4' },
];

export const DAY: Palette = {
  canvas: '#f3f2ef',
  card: '#ffffff',
  inset: '#f7f6f3',
  hairline: '#e8e6e0',
  groove: '#e8e6e0',
  text: '#141414',
  secondary: '#4a4a48',
  caption: '#6e6d6a',
  decoration: '#b0afa9',
  button: '#141414',
  onButton: '#ffffff',
  vermilion: '#c2452c',
  vermilionText: '#be442b',
  onVermilion: '#ffffff',
  caution: '#8a671c',
  good: '#33703a',
  dockTint: 'rgba(229, 228, 225, 0.86)',
  dockEdge: 'rgba(255, 255, 255, 0.9)',
  levelLabels: { N5: '#3c6737', N4: '#6b5a2e', N3: '#805400', N2: '#9a3e1e', N1: '#6e2f4c' },
};

export const NIGHT: Palette = {
  canvas: '#0b0b0d',
  card: '#31333a',
  inset: '#1f2024',
  hairline: '#3f424a',
  groove: '#1f2024',
  text: '#f2f1ee',
  secondary: '#c9c8c4',
  caption: '#9b9aa2',
  decoration: '#7a7982',
  button: '#ffe085',
  onButton: '#141414',
  vermilion: '#e0715a',
  vermilionText: '#e4826e',
  onVermilion: '#141414',
  caution: '#e0b85a',
  good: '#8fcb94',
  dockTint: 'rgba(35, 35, 37, 0.86)',
  dockEdge: 'rgba(255, 255, 255, 0.22)',
  levelLabels: { N5: '#95ae92', N4: '#afa68e', N3: '#bda370', N2: '#c99988', N1: '#b697a6' },
};

export const withAlpha = (hex: string, alpha: number): string =>
  hex +
  Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0');
