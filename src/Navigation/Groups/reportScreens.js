import { ReportChangeScreen } from '../../Screens/Reports/ReportChangeScreen';
import { ReportsScreen } from '../../Screens/Reports/ReportsScreen';
import { ROUTES } from '../routes';

export const reportScreens = {
  [ROUTES.ReportChange]: ReportChangeScreen,
  [ROUTES.Reports]: ReportsScreen,
};
