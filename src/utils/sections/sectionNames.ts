import type { Section } from '../model/section';

/** The section that a project's first panel creates. */
export const FIRST_SECTION_NAME = 'Section 1';

const COMMON_WALL_NAMES = ['Left wall', 'Front wall', 'Right wall', 'Back wall'];

/** The common wall names that `sections` does not use, in the order that walls are laid out. */
export function suggestWallNames(sections: readonly Section[]): string[] {
  return COMMON_WALL_NAMES.filter((name) => !sections.some((section) => section.name === name));
}
