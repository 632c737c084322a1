import { showToast, useAsk } from '@/components/ui';
import type { Athlete } from '@/domain/records';
import { useServices } from '@/state/services';

interface AthleteActions {
  toggleArchived(): void;
  /** `onAgreed` runs just before the athlete goes. */
  askToDelete(onAgreed?: () => void): Promise<void>;
}

export function useAthleteActions({ id, name, archived }: Athlete): AthleteActions {
  const { athletes } = useServices().logbook;
  const ask = useAsk();
  return {
    toggleArchived: () => {
      athletes.update(id, { archived: !archived });
      showToast(archived ? `${name} is back on the list.` : `${name} is now under Archived.`);
    },
    askToDelete: async (onAgreed) => {
      const otherWay = archived ? '' : ' To keep them, archive the athlete instead.';
      const agreed = await ask({
        title: `Delete ${name}?`,
        message: `All their sessions are deleted too, for good.${otherWay}`,
        yes: 'Delete',
        danger: true,
      });
      if (!agreed) return;
      onAgreed?.();
      athletes.remove(id);
    },
  };
}
