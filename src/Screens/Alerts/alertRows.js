import moment from 'moment';

/** Returns alerts, which are newest first, as list rows with a `today` and an `earlier` section title. */
export const buildAlertRows = (alerts, today) => {
  const dayStart = moment(today).valueOf();
  const earlierIndex = alerts.findIndex(
    alert => Date.parse(alert.createdAt) < dayStart,
  );
  const todayCount = earlierIndex === -1 ? alerts.length : earlierIndex;
  const buildSection = (section, items) =>
    items.length > 0 ? [{ id: section, section }, ...items] : [];
  return [
    ...buildSection('today', alerts.slice(0, todayCount)),
    ...buildSection('earlier', alerts.slice(todayCount)),
  ];
};
