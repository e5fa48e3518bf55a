import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorState } from '../components/ErrorState';
import { DatabaseContext } from '../contexts/DatabaseContext';
import { NewerDatabaseError } from '../database/migrateDatabase';
import { useAppFonts } from '../hooks/useAppFonts';
import { useStartup } from './hooks/useStartup';

SplashScreen.preventAutoHideAsync();

const NEWER_DATABASE_TEXT = {
  title: 'Update Repertoire',
  message:
    'Your data was saved by a newer version of the app. Install the latest version to open it. Nothing has been changed.',
};

const OPEN_FAILURE_TEXT = {
  title: 'Couldn’t open your data',
  message:
    'Nothing has been deleted. Check that your phone has free space, then try again.',
};

/** Holds the splash screen, and renders `children` once the app is ready. */
export function StartupScreen({
  children,
}: PropsWithChildren): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { data: database, error, isPending, refetch } = useStartup();
  const isLoading = isPending || !areFontsReady;

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (!database) {
    const isNewer = error instanceof NewerDatabaseError;
    const text = isNewer ? NEWER_DATABASE_TEXT : OPEN_FAILURE_TEXT;
    return <ErrorState {...text} onRetry={refetch} />;
  }
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
