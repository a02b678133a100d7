export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 14, dialog: 20, pill: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;

export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
