import { useServices } from '../contexts/ServicesContext';
import { toLocalDate, type LocalDate } from '../utils/localDate';

/** The calendar day at the time of this render. */
export function useToday(): LocalDate {
  return toLocalDate(useServices().clock.now());
}
