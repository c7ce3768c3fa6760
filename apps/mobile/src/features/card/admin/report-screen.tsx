import type { RedemptionReport } from '@spotset/core/card';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api } from '../../../data';
import { shareFile } from '../../../device/share';
import { joined, useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { Button, Chip, ChipRow, Figures, ListScreen, Row, Text, useAction } from '../../../ui';
import { useT } from '../locales';

/** Tells a spreadsheet that the file is UTF-8. Reading the answer as text has dropped it. */
const withByteOrderMark = (text: string): string => text.replace(/^\uFEFF?/, '\uFEFF');

function ExportButton({ year }: { year: number }): ReactElement {
  const t = useT();
  const exporting = useAction(async () => {
    const csv = await api.get<string>('/redemptions/report.csv', { params: { year } });
    await shareFile({
      name: `redemptions-${year}.csv`,
      mimeType: 'text/csv',
      text: withByteOrderMark(csv),
    });
  });
  return (
    <Button
      icon="download-outline"
      label={t('report.export')}
      busy={exporting.busy}
      onPress={exporting.run}
    />
  );
}

export function ReportScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const [year, setYear] = useState<number>();
  const query = useQuery({
    queryKey: ['redemption-report', { year }],
    queryFn: ({ signal }) =>
      api.get<RedemptionReport>('/redemptions/report', { params: { year }, signal }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const report = query.data;
  const rows = report?.rows ?? [];
  const total = rows.reduce((sum, row) => sum + row.redemptions, 0);
  const offersUsed = new Set(rows.map((row) => row.offerId)).size;

  return (
    <ListScreen
      wide
      title={t('report.title')}
      header={
        report && (
          <>
            <ChipRow exclusive label={t('report.year')}>
              {report.years.map((each) => (
                <Chip
                  key={each}
                  exclusive
                  label={String(each)}
                  selected={each === report.year}
                  onPress={() => setYear(each)}
                />
              ))}
            </ChipRow>
            {total > 0 && (
              <Figures
                figures={[
                  { label: t('report.total'), value: format.number(total) },
                  { label: t('report.offersUsed'), value: format.number(offersUsed) },
                ]}
              />
            )}
          </>
        )
      }
      footer={report && total > 0 && <ExportButton year={report.year} />}
      query={query}
      items={report?.rows}
      keyOf={(row) => row.month + row.offerId}
      sectionOf={(row) => format.date(`${row.month}-01`, 'month')}
      renderItem={(row) => (
        <Row
          title={row.offerTitle}
          subtitle={joined(row.partnerName, t('report.members', { count: row.members }))}
          trailing={
            <Text variant="heading" tabular>
              {format.number(row.redemptions)}
            </Text>
          }
        />
      )}
      empty={{
        icon: 'stats-chart-outline',
        title: t('report.emptyTitle'),
        message: t('report.emptyMessage'),
        action: { label: t('partners.showAll'), onPress: () => navigate('ManagePartners') },
      }}
    />
  );
}
