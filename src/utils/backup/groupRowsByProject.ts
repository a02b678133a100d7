import { groupBy } from '../collections/groupBy';
import type { Project } from '../model/project';
import type { Dataset, ProjectRows, QuoteRows } from './Dataset';

export type ProjectGroup = { project: Project; rows: ProjectRows; quotes: QuoteRows };

/** Splits `dataset` into one group per project, keyed by project id. */
export function groupRowsByProject(dataset: Dataset): Map<string, ProjectGroup> {
  const estimatesByProject = groupBy(dataset.estimates, (estimate) => estimate.projectId);
  const sectionsByProject = groupBy(dataset.sections, (section) => section.projectId);
  const chargesByProject = groupBy(dataset.jobCharges, (charge) => charge.projectId);
  const optionsByProject = groupBy(dataset.quoteOptions, (option) => option.projectId);
  const panelsBySection = groupBy(dataset.panels, (panel) => panel.sectionId);
  const photosByPanel = groupBy(dataset.photos, (photo) => photo.panelId);
  const versionsByProject = groupBy(dataset.quoteVersions, (version) => version.projectId);
  const acceptancesByVersion = groupBy(dataset.acceptances, (row) => row.quoteVersionId);

  function collectRows(project: Project): ProjectRows {
    const sections = sectionsByProject.get(project.id) ?? [];
    const panels = sections.flatMap((section) => panelsBySection.get(section.id) ?? []);
    return {
      projects: [project],
      estimates: estimatesByProject.get(project.id) ?? [],
      sections,
      panels,
      photos: panels.flatMap((panel) => photosByPanel.get(panel.id) ?? []),
      jobCharges: chargesByProject.get(project.id) ?? [],
      quoteOptions: optionsByProject.get(project.id) ?? [],
    };
  }

  function collectQuotes(project: Project): QuoteRows {
    const quoteVersions = versionsByProject.get(project.id) ?? [];
    const acceptances = quoteVersions.flatMap(({ id }) => acceptancesByVersion.get(id) ?? []);
    return { quoteVersions, acceptances };
  }

  return new Map(
    dataset.projects.map((project) => [
      project.id,
      { project, rows: collectRows(project), quotes: collectQuotes(project) },
    ]),
  );
}
