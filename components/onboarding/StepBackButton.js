import { IconButton, useAndroidBackButton } from '../ui';

/** The steps share one route, so this also takes over Android's back button while mounted. */
export function StepBackButton({ onPress }) {
  useAndroidBackButton(onPress);

  return <IconButton icon="chevron-left" label="Back" onPress={onPress} />;
}
