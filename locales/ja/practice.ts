import type { practice as english } from '../en/practice';

export const practice: typeof english = {
  start: '稽古を始める',
  shareCard: 'シェアカード',
  streakLabel: { one: '現在の連続記録：%{count}日', other: '現在の連続記録：%{count}日' },
  today: '今日',
  goalMet: '目標達成',
  ofGoal: '目標 %{goal}本',
  todayLabel: '今日の突きは%{goal}本中%{total}本',
  todayGoalMetLabel: '今日の突きは%{goal}本中%{total}本、目標達成',
  dayLabel: '%{date}：%{goal}本中%{total}本',
  dayGoalMetLabel: '%{date}：%{goal}本中%{total}本、目標達成',
  nextTitle: '次の称号：%{name}',
  nextTitleLabel: '次の称号：%{name}、%{remaining}',
  allTitlesEarned: 'すべての称号を獲得',
  allTitlesMessage: 'コレクションを見る',
  records: { lifetime: '累計', bestStreak: '最長連続', bestDay: '1日の最多' },
};
