// Route detail for screens outside the tabs, so that Back returns to them.
export { default } from './(tabs)/routes/detail';
