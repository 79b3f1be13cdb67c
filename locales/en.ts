import { calendar } from './en/calendar';
import { clips } from './en/clips';
import { common } from './en/common';
import { onboarding } from './en/onboarding';
import { practice } from './en/practice';
import { session } from './en/session';
import { settings } from './en/settings';
import { share } from './en/share';
import { storage } from './en/storage';
import { summary } from './en/summary';
import { titles } from './en/titles';

export const en = {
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
