export { getDatasetErrorMessage, isConnectionError, type DatasetError } from './datasetError';
export { useIslandDownload, useIslands, type IslandView } from './useIslands';
export { useInstalledTimetables, useTimetable, type TimetableState } from './useTimetable';
export { useUpdateCheck, type UpdateCheckResult } from './useUpdateCheck';
