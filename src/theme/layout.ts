export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const CORNER = {
  chip: 12,
  control: 16,
  field: 20,
  card: 24,
  dialog: 28,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TAP_TARGET = 44;

/** Pages stop growing at this width, so that lines stay readable on a tablet. */
export const PAGE_WIDTH = 720;

export const MOTION_MS = { quick: 120, normal: 240, slow: 360 } as const;
