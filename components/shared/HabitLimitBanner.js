import { MAX_ACTIVE_HABITS } from '../../constants/habits';
import { Banner } from '../ui';

export function HabitLimitBanner() {
  return (
    <Banner
      icon="info"
      title={`You have ${MAX_ACTIVE_HABITS} active habits`}
      message="That is the limit. Archive or delete one to make room."
    />
  );
}
