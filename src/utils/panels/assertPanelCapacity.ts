import { UserFacingError } from '../errors/UserFacingError';
import { MAX_PANEL_COUNT } from '../model/limits';

export const PANEL_LIMIT_MESSAGE = `A project holds up to ${MAX_PANEL_COUNT.toLocaleString('en-US')} panels. Start another project for the rest.`;

/** `panelCount` is the count that the project would have after the change. */
export function assertPanelCapacity(panelCount: number): void {
  if (panelCount > MAX_PANEL_COUNT) throw new UserFacingError(PANEL_LIMIT_MESSAGE);
}
