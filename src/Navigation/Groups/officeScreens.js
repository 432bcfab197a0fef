import { OfficesScreen } from '../../Screens/Offices/OfficesScreen';
import { ROUTES } from '../routes';

export const officeScreens = { [ROUTES.Offices]: OfficesScreen };
