const NEAREST_OFFICE_NAME = 'Sample Benefits Office, East';

/** Opens the office finder signed out. deviceSettings are `fake.*` values that apply from launch. */
export const openOffices = async (app, deviceSettings = {}) => {
  await app.page.addInitScript(settings => {
    for (const [name, value] of Object.entries(settings)) {
      localStorage.setItem(`fake.${name}`, value);
    }
  }, deviceSettings);
  await app.open();
  await app.tap('helpOptions.office');
};

export const getOfficeCards = app => app.page.getByRole('group');

export const getNearestOffice = app =>
  app.page.getByRole('group', { name: NEAREST_OFFICE_NAME, exact: true });

export const getNearestPin = app =>
  app.page.getByRole('button', { name: NEAREST_OFFICE_NAME, exact: true });
