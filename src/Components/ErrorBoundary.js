import { makeStyles, useTheme } from '@rneui/themed';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppButton } from './AppButton';
import { HelpLineCard } from './HelpOptions';
import { EmptyState } from './States/EmptyState';

const CrashScreen = ({ onRestart }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { mode } = useTheme().theme;
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <AppButton title={t('crash.action')} onPress={onRestart} />
          <HelpLineCard />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
};

/** Catches a render error and offers to remount children. The session, drafts and queue live above it. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
