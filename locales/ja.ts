import { calendar } from './ja/calendar';
import { clips } from './ja/clips';
import { common } from './ja/common';
import { onboarding } from './ja/onboarding';
import { practice } from './ja/practice';
import { session } from './ja/session';
import { settings } from './ja/settings';
import { share } from './ja/share';
import { storage } from './ja/storage';
import { summary } from './ja/summary';
import { titles } from './ja/titles';

export const ja = {
  calendar,
  clips,
  common,
  onboarding,
  practice,
  session,
  settings,
  share,
  storage,
  summary,
  titles,
};
