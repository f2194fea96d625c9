import { normalizeText } from './text';

/** The Czech and Slovak abbreviations, from Monday. */
const DAY_NAMES = [['po'], ['út', 'ut'], ['st'], ['čt', 'št'], ['pá', 'pi'], ['so'], ['ne']];
/** Other text may follow the preposition `po`, as in `po dohodě`. */
const DAY_LINE = /^(\p{L}{2}):? ((?:od )?\d.*|zavřeno|zatvorené|nepřetržitě|nepretržite)$/iu;
const TIME_RANGE = /\b0?(\d{1,2}:\d{2}) ?[-–] ?0?(\d{1,2}:\d{2})/g;
/** The Czech registry appends a note to a range with a dash. The note ends at the next range. */
const RANGE_NOTE = /(?<=:\d\d–\d\d?:\d\d) - (.+?)\.?(?=, \d\d?:\d\d–\d\d?:\d\d(?: - |,|$)|$)/g;

type DayLine = { dayName: string; dayIndex: number; text: string };

/** Joins consecutive days that have the same text: `Po–Pá 7:00–15:30`. Other lines stay as they are. */
export function normalizeHours(text: string): string {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => normalizeText(line).replace(TIME_RANGE, '$1–$2').replace(RANGE_NOTE, formatRangeNote))
    .filter(Boolean);

  const outputLines: string[] = [];
  let firstDayName = '';
  let previousDay: DayLine | null = null;
  for (const line of sortDayLines(lines)) {
    const day = parseDayLine(line);
    if (day && previousDay && day.dayIndex === previousDay.dayIndex + 1 && day.text === previousDay.text) {
      outputLines[outputLines.length - 1] = `${firstDayName}–${day.dayName} ${day.text}`;
    } else {
      outputLines.push(line);
      firstDayName = day?.dayName ?? '';
    }
    previousDay = day;
  }
  return outputLines.join('\n');
}

function formatRangeNote(_match: string, note: string): string {
  return note.startsWith('(') ? ` ${note}` : ` (${note})`;
}

/** A line without a day may be a heading for the lines below it, so such text keeps its order. */
function sortDayLines(lines: string[]): string[] {
  const days = lines.flatMap((line) => parseDayLine(line) ?? []);
  if (days.length < lines.length) return lines;
  const sortedDays = days.sort((left, right) => left.dayIndex - right.dayIndex);
  return [...new Set(sortedDays.map((day) => `${day.dayName} ${day.text}`))];
}

function parseDayLine(line: string): DayLine | null {
  const [, dayName = '', text = ''] = DAY_LINE.exec(line) ?? [];
  const dayIndex = DAY_NAMES.findIndex((names) => names.includes(dayName.toLowerCase()));
  return dayIndex === -1 ? null : { dayName, dayIndex, text };
}
