import { editSessionCount } from '@/store/sessions';
import { selectEarnedTitles, selectNextTitle, selectTitleProgress } from '@/store/titles';

import { createSessionOn, loadRecords, saveSession, TODAY } from '../support/testStore';

const firstSession = createSessionOn('2026-02-28', 10);
const secondSession = createSessionOn('2026-03-01', 20);
const thirdSession = createSessionOn('2026-03-02', 30);
const sessions = [firstSession, secondSession, thirdSession];

describe('titles', () => {
  test('dates a title at the save that earned it', async () => {
    const store = await loadRecords();
    await saveSession(store, createSessionOn(TODAY, 100));
    expect(store.select(selectEarnedTitles)).toEqual([
      { titleId: 'dewdrop', earnedAt: store.clock.date.toISOString() },
    ]);
  });

  test('awards a title that an edit reaches', async () => {
    const store = await loadRecords({ sessions: [firstSession] });
    store.dispatch(editSessionCount(firstSession.id, 100));
    expect(store.select(selectEarnedTitles)).toMatchObject([{ titleId: 'dewdrop' }]);
  });

  test('measures streak progress by the current streak', async () => {
    const store = await loadRecords({ sessions: [...sessions, createSessionOn(TODAY, 1)] });
    const progress = store.select(selectTitleProgress).find(({ title }) => title.id === 'halfMoon');
    expect(progress).toMatchObject({ earnedAt: null, value: 1 });
  });

  test('proposes the locked title that is nearest to completion', async () => {
    const store = await loadRecords({ sessions: [createSessionOn(TODAY, 200)] });
    expect(store.select(selectNextTitle)).toMatchObject({ title: { id: 'crescent' }, value: 1 });
  });
});
