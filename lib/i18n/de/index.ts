import { common } from './common';
import { datasets } from './datasets';
import { dayTrips } from './dayTrips';
import { islands } from './islands';
import { itinerary } from './itinerary';
import { map } from './map';
import { more } from './more';
import { pass } from './pass';
import { plan } from './plan';
import { results } from './results';
import { routes } from './routes';
import { saved } from './saved';
import { stop } from './stop';

export const de = {
  common,
  datasets,
  dayTrips,
  islands,
  itinerary,
  map,
  more,
  pass,
  plan,
  results,
  routes,
  saved,
  stop,
};
