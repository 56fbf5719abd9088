// Continues the native launch screen until the app can start, or says why not.

import { StyleSheet, View } from 'react-native';

import { CenteredPage } from '../../components/CenteredPage';
import { ErrorState } from '../../components/ErrorState';
import { Logo } from '../../components/illustrations/Logo';

type LaunchScreenProps = {
  error: Error | null;
  onRetry: () => unknown;
};

export function LaunchScreen({ error, onRetry }: LaunchScreenProps) {
  return (
    <CenteredPage>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <View style={styles.logo}>
          <Logo size={40} />
        </View>
      )}
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center' },
});
