import { createClip } from '@/dev/recordFactories';
import { DEFAULT_SETTINGS } from '@/lib/history/settings';
import { resetAllData } from '@/store/reset';
import { selectSettings } from '@/store/settings';

import { createSessionOn, loadRecords, relaunchStore } from '../support/testStore';

const firstSession = createSessionOn('2026-02-28', 10);
const secondSession = createSessionOn('2026-03-01', 20);
const thirdSession = createSessionOn('2026-03-02', 30);
const sessions = [firstSession, secondSession, thirdSession];
const clips = sessions.map((session) => createClip(session));

describe('a reset', () => {
  test('removes every record and returns to onboarding', async () => {
    const store = await loadRecords({ sessions, clips, settings: { soundOn: false } });
    expect(await store.dispatch(resetAllData())).toBe(true);
    expect(JSON.stringify(store.storage.getRows())).not.toMatch(/2026|crescent/);
    expect((await relaunchStore(store)).select(selectSettings)).toEqual(DEFAULT_SETTINGS);
  });

  test('removes clip files and temporary files', async () => {
    const store = await loadRecords({ sessions, clips });
    await store.dispatch(resetAllData());
    expect(store.getClipFileUris()).toEqual([]);
    expect(store.fileExchange.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('reports a file that could not be deleted', async () => {
    const store = await loadRecords({ sessions, clips });
    jest
      .spyOn(store.clipStorage, 'deleteFile')
      .mockRejectedValueOnce(new Error('deleteFile failed'));
    expect(await store.dispatch(resetAllData())).toBe(false);
  });
});
