export { IslandChooserScreen as default } from '../components/islands/IslandChooserScreen';
