export const ALERTS_QUERY_KEY = ['alerts'];
export const ALL_ALERTS_QUERY_KEY = [...ALERTS_QUERY_KEY, 'all'];
export const UNREAD_ALERTS_QUERY_KEY = [...ALERTS_QUERY_KEY, 'unread'];
export const ALERT_PREFERENCES_QUERY_KEY = ['alertPreferences'];
export const LETTERS_QUERY_KEY = ['letters'];
