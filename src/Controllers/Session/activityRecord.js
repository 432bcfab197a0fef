import AsyncStorage from '@react-native-async-storage/async-storage';

// The record is unencrypted because Sign in reads it. It identifies nobody.
const ACTIVITY_KEY = 'activity';

/** @returns {Promise<{lastActivityAt: number, hasUnsentItems: boolean} | null>} */
export const readActivityRecord = async () =>
  JSON.parse(await AsyncStorage.getItem(ACTIVITY_KEY));

export const writeActivityRecord = record =>
  AsyncStorage.setItem(ACTIVITY_KEY, JSON.stringify(record));

export const removeActivityRecord = () => AsyncStorage.removeItem(ACTIVITY_KEY);
