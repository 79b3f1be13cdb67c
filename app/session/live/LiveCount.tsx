import type { ReactElement } from 'react';

import { FittedNumber } from '@/components/ui/FittedNumber';
import { useLocalization } from '@/hooks/useLocalization';

import type { CounterRunner } from '../counterRunner';
import { selectTotalCount } from '../counterSelectors';
import { useCounterValue } from '../useCounter';

type Props = { counter: CounterRunner; maxWidth: number; maxFontSize: number };

export function LiveCount({ counter, ...sizeProps }: Props): ReactElement {
  const { t } = useLocalization();
  const count = useCounterValue(counter, selectTotalCount);
  return (
    <FittedNumber
      {...sizeProps}
      value={count}
      color="white"
      accessibilityLabel={t('session.live.count', { count })}
    />
  );
}
