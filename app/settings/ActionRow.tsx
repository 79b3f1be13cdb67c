import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type RowContent, RowLayout } from '@/components/ui/RowLayout';
import { Touchable } from '@/components/ui/Touchable';

type Props = RowContent & {
  onPress: () => void;
  trailingIcon?: IconName;
  isDisabled?: boolean;
};

export function ActionRow({
  onPress,
  trailingIcon = 'chevron-right',
  isDisabled,
  ...content
}: Props): ReactElement {
  return (
    <Touchable
      label={content.title}
      aria-valuetext={content.value}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={onPress}
    >
      <RowLayout
        {...content}
        accessory={<Icon name={trailingIcon} color="textMuted" size={18} />}
      />
    </Touchable>
  );
}
