/** A plain non-negative decimal such as `'0.045'`: no sign, digit groups or exponent. */
export type DecimalString = string;

export type DecimalSeparator = '.' | ',';
