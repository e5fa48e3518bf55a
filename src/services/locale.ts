import { getCalendars, getLocales, Weekday } from 'expo-localization';

export interface Locale {
  measurementSystem: 'metric' | 'uk' | 'us';
  /** 0 is Sunday, as in Date.getDay(). */
  firstWeekday: number;
}

export function readLocale(): Locale {
  const [{ measurementSystem }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    measurementSystem: measurementSystem ?? 'metric',
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
