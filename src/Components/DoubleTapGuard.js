import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores taps just after it mounts, so that a double tap on one step's button cannot press the next step's. */
export const DoubleTapGuard = ({ children }) => {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" style={!isEnabled && styles.disabled}>
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({ disabled: { pointerEvents: 'none' } });
