import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

import { Figure } from './Figure';
import { IllustrationCanvas } from './IllustrationCanvas';
import { IllustrationLabel } from './IllustrationLabel';

/** The zero pose, with each fist ringed and named. */
export function ZeroPoseIllustration(): ReactElement {
  const colors = useColors();
  const { t } = useLocalization();
  return (
    <IllustrationCanvas>
      <Figure view="side" transform="translate(152 28) scale(1.06)" />
      <G fill="none" stroke={colors.gold} strokeWidth={2.2} strokeLinecap="round">
        <Circle cx={264} cy={99} r={18} />
        <Path d="M264 117V140" />
        <Circle cx={137} cy={140} r={18} />
        <Path d="M122 150L102 164H88" />
      </G>
      <IllustrationLabel x={260} y={158} fontSize={16} text={t('onboarding.zeroPose.leftFist')} />
      <IllustrationLabel
        x={260}
        y={175}
        color="cream"
        fontSize={12}
        text={t('onboarding.zeroPose.leftPosition')}
      />
      <IllustrationLabel x={48} y={169} fontSize={16} text={t('onboarding.zeroPose.rightFist')} />
      <IllustrationLabel
        x={48}
        y={186}
        color="cream"
        fontSize={12}
        text={t('onboarding.zeroPose.rightPosition')}
      />
    </IllustrationCanvas>
  );
}
