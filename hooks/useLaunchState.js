import { LaunchStatus } from '../constants/launch';
import { useAppStore } from '../context/StoreContext';

/** isSetUp is false before onboarding and while stored data cannot be used. */
export function useLaunchState() {
  const launchStatus = useAppStore((state) => state.launchStatus);
  const isOnboarded = useAppStore((state) => state.settings.onboarded);

  return {
    isLoading: launchStatus === LaunchStatus.LOADING,
    isSetUp: launchStatus === LaunchStatus.READY && isOnboarded,
  };
}
