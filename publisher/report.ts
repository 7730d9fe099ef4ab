import { groupBy } from './collections';
import type { DatasetSummary, IslandResult, PublicationResult } from './publishSources';
import { formatDiagnostic, type Diagnostics, type Severity } from './source/diagnostics';
import { formatWindow } from './verify/verifyDates';

const SEVERITIES: Severity[] = ['note', 'warning', 'error'];

/** Errors come last, where a terminal shows them. */
function formatDiagnostics(diagnostics: Diagnostics): string[] {
  const diagnosticsBySeverity = groupBy(diagnostics.listDiagnostics(), (diagnostic) => diagnostic.severity);
  return SEVERITIES.flatMap((severity) => diagnosticsBySeverity.get(severity) ?? []).map(formatDiagnostic);
}

function formatSummary({ entry, placeCount, tripCount, stopTimeCount, changes }: DatasetSummary): string[] {
  return [
    `${entry.isSample ? 'SAMPLE, not for travel. ' : ''}${entry.operatorName}, valid ${formatWindow(entry)}`,
    `${entry.routeCount} routes, ${entry.stopCount} stops, ${placeCount} places, ${tripCount} trips, ${stopTimeCount} stop times`,
    `${entry.url}, ${entry.byteLength} bytes`,
    ...changes,
  ];
}

function formatIsland({ islandId, sourcePath, diagnostics, summary }: IslandResult): string[] {
  const lines = [...formatDiagnostics(diagnostics), ...(summary ? formatSummary(summary) : [])];
  return [`${islandId} (${sourcePath})`, ...lines.map((line) => `  ${line}`), ''];
}

export function formatPublicationReport(result: PublicationResult): string {
  const collectors = [result.diagnostics, ...result.islands.map((island) => island.diagnostics)];
  const countAll = (severity: Severity) => collectors.reduce((sum, each) => sum + each.getCount(severity), 0);
  const outcome = result.isPublished
    ? `Published to ${result.outputDirectory}.`
    : `Nothing was published; ${result.outputDirectory} serves what it did before.`;
  return [
    ...result.islands.flatMap(formatIsland),
    ...formatDiagnostics(result.diagnostics),
    `${outcome} Errors: ${countAll('error')}. Warnings: ${countAll('warning')}.`,
  ].join('\n');
}
