import { CaseDetailScreen } from '../../Screens/CaseDetail/CaseDetailScreen';
import { CaseHistoryScreen } from '../../Screens/CaseHistory/CaseHistoryScreen';
import { CasesScreen } from '../../Screens/Cases/CasesScreen';
import { HelpScreen } from '../../Screens/Help/HelpScreen';
import { HomeScreen } from '../../Screens/Home/HomeScreen';
import { HowToRenewScreen } from '../../Screens/HowToRenew/HowToRenewScreen';
import { InterviewScreen } from '../../Screens/Interview/InterviewScreen';
import { LinkCaseScreen } from '../../Screens/LinkCase/LinkCaseScreen';
import { UpgradeScreen } from '../../Screens/Upgrade/UpgradeScreen';
import { ROUTES } from '../routes';

export const caseScreens = {
  [ROUTES.Home]: HomeScreen,
  [ROUTES.Cases]: CasesScreen,
  [ROUTES.CaseDetail]: CaseDetailScreen,
  [ROUTES.CaseHistory]: CaseHistoryScreen,
  [ROUTES.LinkCase]: LinkCaseScreen,
  [ROUTES.Upgrade]: UpgradeScreen,
  [ROUTES.HowToRenew]: HowToRenewScreen,
  [ROUTES.Interview]: InterviewScreen,
};

export const helpScreens = { [ROUTES.Help]: HelpScreen };
