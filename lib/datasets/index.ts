export { getDatasetErrorMessage, isConnectionError, type DatasetError } from './datasetError';
export { useIslandDownload, useIslands, type IslandView } from './useIslands';
export { useInstalledTimetables, useTimetable } from './useTimetable';
export { useUpdateCheck, type UpdateCheckResult } from './useUpdateCheck';
