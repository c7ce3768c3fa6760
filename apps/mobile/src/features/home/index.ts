import type { Feature } from '../../shell';
import { HomeScreen } from './home-screen';
import { texts } from './locales';

export const home: Feature = {
  texts,
  tabs: { Home: { getComponent: () => HomeScreen } },
};
