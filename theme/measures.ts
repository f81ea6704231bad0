export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { cover: 6, control: 12, card: 16, sheet: 22, stage: 24, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 44;

/** Lines longer than this are hard to read, so a tablet centres its column. */
export const COLUMN_WIDTH = 720;

export const DOCK_HEIGHT = 64;

export const motion = { fade: 160, slide: 280 } as const;
