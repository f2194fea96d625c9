import dayjs from 'dayjs';

// Numeric, because the Czech dayjs locale has no genitive month names.
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('D.\u00a0M.\u00a0YYYY');
}
