/** Short facts on one line, less the missing ones: "45 min · Studio 1". */
export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
