/** Making an `Intl` formatter costs far more than using one, so each is made once. */
function kept<Options, Formatter>(
  make: (locale: string, options: Options) => Formatter,
): (locale: string, options: Options) => Formatter {
  const made = new Map<string, Formatter>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const formatter = made.get(key) ?? make(locale, options);
    made.set(key, formatter);
    return formatter;
  };
}

export const dateFormatter = kept(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

export const numberFormatter = kept(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

/** Groups thousands from five digits on, so that a year stays a year. */
export function writeNumber(locale: string, value: number, maximumFractionDigits = 2): string {
  const useGrouping = Math.abs(value) >= 10_000;
  return numberFormatter(locale, { maximumFractionDigits, useGrouping }).format(value);
}
