export const RADIANS_PER_DEGREE = Math.PI / 180;
export const RIGHT_ANGLE_DEGREES = 90;
