export const FakeDatePicker = null;
