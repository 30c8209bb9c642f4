import { ServicesProvider } from './ServicesContext';
import { StoreProvider } from './StoreContext';

export function AppProviders({ services, children }) {
  return (
    <ServicesProvider services={services}>
      <StoreProvider>{children}</StoreProvider>
    </ServicesProvider>
  );
}
