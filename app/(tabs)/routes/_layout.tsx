export { RoutesLayout as default } from '../../../components/routes/RoutesLayout';

// A link straight to Route detail gets the list beneath it.
export const unstable_settings = { anchor: 'index' };
