import { HomeScreen } from '../../Screens/Home/HomeScreen';
import { ROUTES } from '../routes';

export const caseScreens = {
  [ROUTES.Home]: HomeScreen,
};

export const helpScreens = {};
