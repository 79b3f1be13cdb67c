import type { IconName } from '@/components/ui/Icon';
import type { Session } from '@/lib/history/types';

export const SOURCE_ICONS: Record<Session['source'], IconName> = {
  camera: 'camera',
  watch: 'watch',
};
