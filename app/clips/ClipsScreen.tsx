import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import type { Clip } from '@/lib/history/types';
import { deleteClip, renameClip, selectClips } from '@/store/clips';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ClipDialog } from './ClipDialog';
import { ClipRow } from './ClipRow';
import { ClipsGuidance } from './ClipsGuidance';
import { ClipsHeader } from './ClipsHeader';
import { CompareBar } from './CompareBar';
import { useClipSelection } from './useClipSelection';
import { useUsedBytes } from './useUsedBytes';

/** In screen heights. A small window keeps few thumbnails in memory and in the extraction queue. */
const RENDER_WINDOW_SIZE = 5;
/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 8;

export function ClipsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const clips = useAppSelector(selectClips);
  const { usedBytes, refreshUsedBytes } = useUsedBytes();
  const { selectedIds, toggleClip, clearSelection } = useClipSelection(clips);
  const [dialogClip, setDialogClip] = useState<Clip | null>(null);
  const [compareBarHeight, setCompareBarHeight] = useState(0);

  const [newerId, olderId] = selectedIds;
  const canCompare = clips.length > 1;
  const paddingBottom = padding.bottomWithTabBar + (newerId ? compareBarHeight + SPACING.sm : 0);

  return (
    <ScreenBackground>
      <FlatList
        data={clips}
        renderItem={({ item }) => (
          <ClipRow
            clip={item}
            canCompare={canCompare}
            isSelected={selectedIds.includes(item.id)}
            onToggle={toggleClip}
            onOpenOptions={setDialogClip}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        ListHeaderComponent={<ClipsHeader clipCount={clips.length} usedBytes={usedBytes} />}
        ListFooterComponent={canCompare ? null : <ClipsGuidance hasClip={clips.length > 0} />}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {newerId && (
        <CompareBar
          onCompare={
            olderId ? () => navigation.navigate('Compare', { clipIds: [olderId, newerId] }) : null
          }
          onClear={clearSelection}
          onLayout={({ nativeEvent }) => setCompareBarHeight(nativeEvent.layout.height)}
        />
      )}
      {dialogClip && (
        <ClipDialog
          clip={dialogClip}
          onRename={(label) => {
            dispatch(renameClip(dialogClip.id, label));
            setDialogClip(null);
          }}
          onDelete={() => {
            void dispatch(deleteClip(dialogClip.id)).then(refreshUsedBytes);
            setDialogClip(null);
          }}
          onClose={() => setDialogClip(null)}
        />
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
});
