import { createInstance } from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';
import { preventLineBreaks } from '../Utils/formatting';
import { LANGUAGES, RESOURCE_FILES } from './resources';

const preventHelpLineBreaks = {
  type: 'postProcessor',
  name: 'preventHelpLineBreaks',
  process: text => text.replace(/\b[27]-1-1\b/g, preventLineBreaks),
};

export const i18n = createInstance()
  .use(initReactI18next)
  .use(preventHelpLineBreaks);

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  postProcess: preventHelpLineBreaks.name,
  resources: {},
  interpolation: { escapeValue: false },
});

for (const language of LANGUAGES) {
  for (const resourceFile of RESOURCE_FILES[language]) {
    // The deep merge lets several files contribute to `errors` and `fieldErrors`.
    i18n.addResourceBundle(language, 'translation', resourceFile, true);
  }
}

// moment's own Spanish has a 24-hour clock, which Texans do not use.
moment.defineLocale('es', {
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
      ' ',
    ),
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdays: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
  meridiem: hour => (hour < 12 ? 'a.\u00A0m.' : 'p.\u00A0m.'),
});
// defineLocale also selects the locale globally; formatDate selects it per call instead.
moment.locale('en');
