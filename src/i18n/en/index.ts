import { account } from './account';
import { billing } from './billing';
import { car } from './car';
import { common } from './common';
import { directions } from './directions';
import { explore } from './explore';
import { navigation } from './navigation';
import { places } from './places';
import { restrictions } from './restrictions';
import { rig } from './rig';
import { stops } from './stops';
import { trips } from './trips';
import { units } from './units';
import { warnings } from './warnings';

export const en = {
  account,
  billing,
  car,
  common,
  directions,
  explore,
  navigation,
  places,
  restrictions,
  rig,
  stops,
  trips,
  units,
  warnings,
};
