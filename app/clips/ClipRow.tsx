import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { useHasClipFile } from '@/components/clips/useHasClipFile';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { describeClip, formatSeconds, getClipName } from '@/lib/clips/clipText';
import type { Clip } from '@/lib/history/types';

type Props = {
  clip: Clip;
  /** False while there is no other clip to compare with. */
  canCompare: boolean;
  isSelected: boolean;
  onToggle: (clipId: string) => void;
  onOpenOptions: (clip: Clip) => void;
};

function ClipDetails({ clip, hasFile }: { clip: Clip; hasFile: boolean }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const createdAt = new Date(clip.createdAt);
  return (
    <View style={styles.details}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {getClipName(clip, localization)}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatDate(createdAt, 'medium')}
      </Text>
      {hasFile ? (
        <Text variant="caption" color="textMuted">
          {`${formatDate(createdAt, 'time')} · ${formatSeconds(clip.durationMs, localization)}`}
        </Text>
      ) : (
        <Text variant="caption" color="warning" weight="700">
          {t('clips.fileMissing')}
        </Text>
      )}
    </View>
  );
}

export const ClipRow = memo(function ClipRow({
  clip,
  canCompare,
  isSelected,
  onToggle,
  onOpenOptions,
}: Props): ReactElement {
  const colors = useColors();
  const localization = useLocalization();
  const { t } = localization;
  const hasFile = useHasClipFile(clip);
  const description = describeClip(clip, localization);
  const details = <ClipDetails clip={clip} hasFile={hasFile} />;

  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.gold : colors.card }]}>
      <ClipThumbnail clip={clip} isCompact style={styles.thumbnail} />
      {canCompare && hasFile ? (
        <Touchable
          role="checkbox"
          label={t('clips.selection.select', { clip: description })}
          aria-checked={isSelected}
          onPress={() => onToggle(clip.id)}
          style={styles.body}
        >
          {details}
          <View
            style={[
              styles.checkbox,
              isSelected
                ? { borderColor: colors.accentFill, backgroundColor: colors.accentFill }
                : { borderColor: colors.textMuted },
            ]}
          >
            {isSelected && <Icon name="check" color="onAccentFill" size={16} />}
          </View>
        </Touchable>
      ) : (
        <View style={styles.body}>{details}</View>
      )}
      <Touchable
        label={t('clips.options.open', { clip: description })}
        onPress={() => onOpenOptions(clip)}
        style={styles.options}
      >
        <Icon name="more-vertical" color="textMuted" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    padding: 6,
    paddingRight: 0,
    borderWidth: 2,
  },
  thumbnail: { width: 68, height: 88, borderRadius: RADIUS.control },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  details: { flex: 1, gap: 2 },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  options: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
