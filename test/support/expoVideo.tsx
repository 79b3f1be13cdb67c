import { useMemo } from 'react';
import { View } from 'react-native';

import { FakeVideoPlayer } from './fakeVideoPlayer';

export function useVideoPlayer(uri: string) {
  return useMemo(() => new FakeVideoPlayer(uri), [uri]);
}

/** Tests read the player from this view's props. */
export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
