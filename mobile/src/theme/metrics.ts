// Spacing, corners and touch sizes.

export const space = { tight: 4, small: 8, gap: 12, card: 14, gutter: 16, mapInset: 12, section: 20 } as const;
export const radius = { button: 8, card: 12, panel: 14, pill: 999 } as const;
export const TOUCH_SIZE = 48;
