export { isDateSelectable, pickDate, pickTime } from './nativePicker';
export { getPublishedDataset } from './publishedDatasets';
export { advanceTimers, renderApp, type RenderAppOptions } from './renderApp';
