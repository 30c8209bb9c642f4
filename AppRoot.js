import { ExpoRoot } from 'expo-router';
import { AppProviders } from './context/AppProviders';

const routeContext = require.context('./app', true, /\.js$/);

/** The whole app. Each entry point supplies its own services. */
export function AppRoot({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
