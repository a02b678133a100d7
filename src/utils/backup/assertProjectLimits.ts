import { UserFacingError } from '../errors/UserFacingError';
import { MAX_PANEL_COUNT, MAX_QUOTE_OPTION_COUNT } from '../model/limits';
import { BACKUP_MESSAGES } from './backupMessages';
import type { Dataset } from './Dataset';
import { groupRowsByProject } from './groupRowsByProject';

export function assertProjectLimits(dataset: Dataset): void {
  for (const { project, rows } of groupRowsByProject(dataset).values()) {
    if (rows.panels.length > MAX_PANEL_COUNT) {
      throw new UserFacingError(BACKUP_MESSAGES.tooManyPanels(project.customerName));
    }
    if (rows.quoteOptions.length > MAX_QUOTE_OPTION_COUNT) {
      throw new UserFacingError(BACKUP_MESSAGES.tooManyOptions(project.customerName));
    }
  }
  for (const { snapshot } of dataset.quoteVersions) {
    if (snapshot.options.length > MAX_QUOTE_OPTION_COUNT) {
      throw new UserFacingError(BACKUP_MESSAGES.tooManyOptions(snapshot.project.customerName));
    }
  }
}
