import { SavedScreen } from '../../components/saved/SavedScreen';

export default function SavedRoute() {
  return <SavedScreen />;
}
