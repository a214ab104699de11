export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const screenMargin = spacing.lg;
export const radii = { input: 12, card: 16, hero: 20, pill: 30 };
export const buttonHeight = 52;
export const minTouchTarget = 44;
