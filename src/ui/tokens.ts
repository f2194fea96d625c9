export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { card: 20, control: 16, badge: 14, tag: 8, full: 999 } as const;

export const SIZE = {
  touchTarget: 48,
  mainButton: 56,
  icon: 24,
  smallIcon: 20,
  maxContentWidth: 720,
} as const;

export const CARD_SHADOW = '0 1px 2px rgba(26, 41, 39, 0.08)';

export const ANIMATION_DURATION_MS = 200;
