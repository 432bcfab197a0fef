import enAccount from './en/account.json';
import enCases from './en/cases.json';
import enCommon from './en/common.json';
import enHelp from './en/help.json';
import enHome from './en/home.json';
import enNotices from './en/notices.json';
import enOffices from './en/offices.json';
import enReports from './en/reports.json';
import enUploads from './en/uploads.json';
import esAccount from './es/account.json';
import esCases from './es/cases.json';
import esCommon from './es/common.json';
import esHelp from './es/help.json';
import esHome from './es/home.json';
import esNotices from './es/notices.json';
import esOffices from './es/offices.json';
import esReports from './es/reports.json';
import esUploads from './es/uploads.json';

export const LANGUAGES = ['en', 'es'];

export const RESOURCE_FILES = {
  en: [
    enAccount,
    enCases,
    enCommon,
    enHelp,
    enHome,
    enNotices,
    enOffices,
    enReports,
    enUploads,
  ],
  es: [
    esAccount,
    esCases,
    esCommon,
    esHelp,
    esHome,
    esNotices,
    esOffices,
    esReports,
    esUploads,
  ],
};
