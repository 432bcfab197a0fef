import { randomBytes } from '@noble/ciphers/utils.js';
import uuid from 'react-native-uuid';

/** Returns a random UUID. Without the `random` option, the library uses Math.random. */
export const createId = () => uuid.v4({ random: Array.from(randomBytes(16)) });
