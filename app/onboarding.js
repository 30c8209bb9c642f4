import { router } from 'expo-router';
import { PermissionStep } from '../components/onboarding/PermissionStep';
import { RecoveryStep } from '../components/onboarding/RecoveryStep';
import { ScheduleStep } from '../components/onboarding/ScheduleStep';
import { UpdateRequiredStep } from '../components/onboarding/UpdateRequiredStep';
import { OnboardingStep, useOnboarding } from '../hooks/useOnboarding';

function openRestore() {
  router.navigate('/restore');
}

export default function OnboardingRoute() {
  const onboarding = useOnboarding();

  switch (onboarding.step) {
    case OnboardingStep.UPDATE_REQUIRED:
      return <UpdateRequiredStep />;
    case OnboardingStep.RECOVERY:
      return <RecoveryStep onRestore={openRestore} onContinue={onboarding.showSchedule} />;
    case OnboardingStep.PERMISSION:
      return (
        <PermissionStep
          schedule={onboarding.form.schedule}
          onAllow={onboarding.allowAlerts}
          onDecline={onboarding.finishOnboarding}
          onBack={onboarding.showSchedule}
        />
      );
    default:
      return (
        <ScheduleStep
          form={onboarding.form}
          onContinue={onboarding.confirmSchedule}
          onRestore={openRestore}
          onBack={onboarding.showRecovery}
        />
      );
  }
}
