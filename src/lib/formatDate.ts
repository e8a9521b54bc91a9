const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  fullDate: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Creating a formatter costs far more than using one, and `toLocaleString` creates one for each row of a list. */
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

export function formatDate(timeMs: number, lang: string, format: keyof typeof DATE_FORMATS): string {
  // A formatter keeps the time zone of its creation, so the current offset is part of the key.
  const key = `${lang} ${format} ${new Date().getTimezoneOffset()}`;
  const formatter = formattersByKey.get(key) ?? new Intl.DateTimeFormat(lang, DATE_FORMATS[format]);
  formattersByKey.set(key, formatter);
  return formatter.format(timeMs);
}
