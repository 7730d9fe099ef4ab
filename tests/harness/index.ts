export { isDateSelectable, pickDate, pickTime } from './nativePicker';
export { getPublishedDataset } from './publishedDatasets';
export { advanceTimers, renderApp, type RenderAppOptions, type TestApp } from './renderApp';
export { TEST_DATE, TEST_TIME } from './testClock';
