import type { Feature } from '../../shell';
import { HomeScreen } from './home-screen';

export const home: Feature = { tabs: { Home: { component: HomeScreen } } };
