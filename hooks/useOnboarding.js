import { useState } from 'react';
import { LaunchStatus } from '../constants/launch';
import { Permission } from '../constants/notifications';
import { useActions, useAppStore } from '../context/StoreContext';
import { useScheduleForm } from './useScheduleForm';

export const OnboardingStep = {
  UPDATE_REQUIRED: 'updateRequired',
  RECOVERY: 'recovery',
  SCHEDULE: 'schedule',
  PERMISSION: 'permission',
};

function getStep(launchStatus, requestedStep) {
  if (launchStatus === LaunchStatus.NEWER_FORMAT) {
    return OnboardingStep.UPDATE_REQUIRED;
  }
  const isUnreadable = launchStatus === LaunchStatus.UNREADABLE;
  return requestedStep ?? (isUnreadable ? OnboardingStep.RECOVERY : OnboardingStep.SCHEDULE);
}

/** Nothing is saved, and no unreadable data is given up, before the last step. */
export function useOnboarding() {
  const actions = useActions();
  const launchStatus = useAppStore((state) => state.launchStatus);
  const permission = useAppStore((state) => state.permission);
  const form = useScheduleForm();
  const [requestedStep, setRequestedStep] = useState(null);

  const finishOnboarding = () => form.submitSchedule(actions.completeOnboarding);

  function confirmSchedule() {
    return permission === Permission.UNDETERMINED
      ? form.submitSchedule(() => setRequestedStep(OnboardingStep.PERMISSION))
      : finishOnboarding();
  }

  async function allowAlerts() {
    await actions.requestPermission();
    await finishOnboarding();
  }

  return {
    step: getStep(launchStatus, requestedStep),
    form,
    showSchedule: () => setRequestedStep(OnboardingStep.SCHEDULE),
    showRecovery: launchStatus === LaunchStatus.UNREADABLE ? () => setRequestedStep(null) : null,
    confirmSchedule,
    allowAlerts,
    finishOnboarding,
  };
}
