export const HELP_LINE = '211';
export const TOLL_FREE_HELP_LINE = '+18775417905';
export const RELAY_LINE = '711';
export const LONE_STAR_CARD_LINE = '+18007777328';
export const AGENCY_WEBSITE_URL = 'https://www.yourtexasbenefits.com';
