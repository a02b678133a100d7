export const MAX_PANEL_COUNT = 2_000;
export const MAX_QUOTE_PHOTO_COUNT = 120;
export const MAX_QUOTE_OPTION_COUNT = 3;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;

export const MAX_AMOUNT = 99_999_999;
export const MAX_QUANTITY = 99_999;
export const MAX_PERCENT = 100;
/** Markups and upcharges may more than double a price. */
export const MAX_MARKUP_PERCENT = 1_000;
/** For unit prices, rates and percentages. */
export const MAX_FRACTION_DIGITS = 4;
export const QUANTITY_FRACTION_DIGITS = 2;

export const MAX_PANEL_SIDE_UM = 30_000_000;
export const MAX_PERIMETER_UM = 120_000_000;
export const MAX_CUSTOM_AREA_UM2 = 900_000_000_000_000;
export const MAX_ROLL_SIZE_UM = 3_000_000_000;
/** Below one foot, so that it fits the single inch or centimeter box of its field. */
export const MAX_CUT_ALLOWANCE_UM = 300_000;
