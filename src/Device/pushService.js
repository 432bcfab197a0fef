import { createSocketPushService } from '../Controllers/Notices/socketPushService';

/**
 * Push to a closed app needs a vendor's adapter here: one that wraps this service and resolves
 * `register` to the vendor's device token.
 *
 * @type {import('../Controllers/Notices/socketPushService').PushService}
 */
export const pushService = createSocketPushService();
