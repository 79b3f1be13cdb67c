import { createClip } from '@/dev/recordFactories';
import { deleteClip, renameClip, selectClipById, selectClips } from '@/store/clips';
import { selectSessionById } from '@/store/sessions';

import { createSessionOn, loadRecords, relaunchStore } from '../support/testStore';

const firstSession = createSessionOn('2026-02-28', 10);
const secondSession = createSessionOn('2026-03-01', 20);
const thirdSession = createSessionOn('2026-03-02', 30);
const sessions = [firstSession, secondSession, thirdSession];
const clips = sessions.map((session) => createClip(session));
const secondClip = clips[1]!;

describe('clips', () => {
  test('are listed newest first across months', async () => {
    const store = await loadRecords({ sessions, clips });
    expect(store.select(selectClips)).toEqual([...clips].reverse());
  });

  test('store a label as text and keep their file', async () => {
    const store = await loadRecords({ sessions, clips });
    store.dispatch(renameClip(secondClip.id, ' ../"朝" 🥋 '));
    expect((await relaunchStore(store)).select(selectClipById, secondClip.id)).toEqual({
      ...secondClip,
      label: '../"朝" 🥋',
    });
  });

  test('leave their session without a clip when deleted', async () => {
    const store = await loadRecords({ sessions, clips: [secondClip] });
    await store.dispatch(deleteClip(secondClip.id));
    expect(store.select(selectSessionById, secondSession.id)?.clipId).toBeNull();
    expect(store.getClipFileUris()).toEqual([]);
  });
});
