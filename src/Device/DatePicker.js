export const DatePicker = null;
