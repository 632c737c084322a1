import { router, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Blank, Button } from '@/components/ui';
import { useServices } from '@/state/services';
import { SPACE, useColours } from '@/theme';

/** Shown in place of a screen that threw. Recording lives outside React, so it has not stopped. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { page } = useColours();
  const { faults, training } = useServices();
  const running = useStore(training.store, (state) => state.running);
  useEffect(() => faults.report(error, 'screen'), [error, faults]);

  async function reopen(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <SafeAreaView style={[styles.page, { backgroundColor: page }]}>
      <StatusBar style="auto" />
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <Blank
          icon={LifeBuoy}
          title="This screen stopped working"
          message={
            running
              ? 'Your session is still recording, and every repetition is kept.'
              : 'Everything that you have saved is safe.'
          }
        >
          {running && (
            <Button
              label="Back to the session"
              onPress={() => reopen().then(() => router.navigate('/training'))}
            />
          )}
          <Button kind={running ? 'plain' : 'main'} label="Go to Athletes" onPress={reopen} />
        </Blank>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter },
});
