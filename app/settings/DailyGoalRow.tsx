import { type ReactElement, useState } from 'react';

import { FormButtons } from '@/components/FormButtons';
import { GoalPicker } from '@/components/GoalPicker';
import { Dialog } from '@/components/ui/Dialog';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, setDailyGoal } from '@/store/settings';

import { ActionRow } from './ActionRow';

type DialogProps = { initialGoal: number; onClose: () => void };

function DailyGoalDialog({ initialGoal, onClose }: DialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const [goal, setGoal] = useState<number | null>(initialGoal);

  function saveGoal(): void {
    if (goal === null) return;
    dispatch(setDailyGoal(goal));
    onClose();
  }

  return (
    <Dialog
      title={t('settings.goal.title')}
      message={t('settings.goal.message')}
      onDismiss={onClose}
    >
      <GoalPicker initialGoal={initialGoal} onChange={setGoal} />
      <FormButtons isSaveDisabled={goal === null} onSave={saveGoal} onCancel={onClose} />
    </Dialog>
  );
}

export function DailyGoalRow(): ReactElement {
  const { t } = useLocalization();
  const dailyGoal = useAppSelector((state) => selectSettings(state).dailyGoal);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ActionRow
        icon="target"
        tint="warning"
        title={t('settings.goal.title')}
        value={t('common.punches', { count: dailyGoal })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DailyGoalDialog initialGoal={dailyGoal} onClose={() => setIsEditing(false)} />}
    </>
  );
}
