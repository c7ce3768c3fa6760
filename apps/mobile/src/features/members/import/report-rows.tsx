import type { ChangedLine, ImportLine, ImportReport, RefusedLine } from '@spotset/core/accounts';
import { joined, useFormat } from '../../../i18n';
import { Text, type RowProps } from '../../../ui';
import { useT } from '../locales';

export const reportKinds = ['refused', 'released', 'changed', 'added'] as const;
export type ReportKind = (typeof reportKinds)[number];

/** One kind of a report's lines, in words. */
export function useReportRows(report: ImportReport, kind: ReportKind): RowProps[] {
  const t = useT();
  const format = useFormat();

  const lineRow = ({ row, memberNo, name }: ImportLine): RowProps => {
    const number = memberNo && t('member.number', { memberNo });
    const [title = '', ...rest] = [name, t('report.row', { row: String(row) }), number].filter(
      Boolean,
    );
    return { title, subtitle: joined(...rest) };
  };
  const changeText = ({ field, from, to }: ChangedLine['changes'][number]): string => {
    const shown = (value: string): string => (field === 'validUntil' ? format.date(value) : value);
    const values = [from, to].flatMap((value) => (value ? shown(value) : []));
    return t('report.fieldValue', { field: t(`field.${field}`), value: values.join(' → ') });
  };
  const refusalText = ({ reason, field, value, otherRow }: RefusedLine): string =>
    t(`refusal.${reason}`, {
      value,
      otherRow: String(otherRow),
      field: field && t(`field.${field}`),
    });

  switch (kind) {
    case 'added':
      return report.added.map(lineRow);
    case 'changed':
      return report.changed.map((line) => ({
        ...lineRow(line),
        children: <Text color="secondary">{line.changes.map(changeText).join('\n')}</Text>,
      }));
    case 'refused':
      return report.refused.map((line) => ({
        ...lineRow(line),
        children: <Text color="bad">{refusalText(line)}</Text>,
      }));
    case 'released':
      return report.released.map(({ memberName, className, startAt, status }) => ({
        title: memberName,
        subtitle: `${className} · ${format.dateTime(startAt)}`,
        badge: status === 'waitlisted' ? { label: t('report.waitlisted'), tone: 'wait' } : null,
      }));
  }
}
