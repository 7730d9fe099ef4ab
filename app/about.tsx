import { AboutScreen } from '../components/more/AboutScreen';

export default function AboutRoute() {
  return <AboutScreen />;
}
