import { importFields, type ImportReport } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { openTab } from '../../../shell';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  Figures,
  IconButton,
  Row,
  Rows,
  Screen,
  Text,
  type Action,
} from '../../../ui';
import { useT } from '../locales';
import { reportKinds, useReportRows, type ReportKind } from './report-rows';

const LINES_AT_ONCE = 50;

const outcomes = [
  { kind: 'added', color: 'good' },
  { kind: 'changed', color: 'text' },
  { kind: 'unchanged', color: 'muted' },
  { kind: 'refused', color: 'bad' },
] as const;

const tenseOf = ({ applied }: ImportReport): 'done' | 'preview' => (applied ? 'done' : 'preview');

function Lines({ report, kind }: { report: ImportReport; kind: ReportKind }): ReactElement {
  const t = useT();
  const rows = useReportRows(report, kind);
  const [shown, setShown] = useState(LINES_AT_ONCE);
  const more = report.counts[kind] - rows.length;
  return (
    <>
      {kind === 'refused' && (
        <Text color="secondary">
          {t(`report.${tenseOf(report)}.refused`, { count: report.counts.refused })}
        </Text>
      )}
      <Rows>
        {rows.slice(0, shown).map((row, index) => (
          <Row key={index} {...row} />
        ))}
      </Rows>
      {shown < rows.length ? (
        <Button
          kind="secondary"
          label={t('report.showMore')}
          onPress={() => setShown(shown + LINES_AT_ONCE)}
        />
      ) : (
        more > 0 && <Text color="muted">{t('releases.more', { more })}</Text>
      )}
    </>
  );
}

function Outcome({ report }: { report: ImportReport }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { counts } = report;
  const fitsOneRow = outcomes.every(({ kind }) => counts[kind] < 100);
  const upToDate = counts.added + counts.changed + counts.refused === 0;
  return (
    <>
      <Figures
        kind={fitsOneRow ? 'row' : 'tiles'}
        figures={outcomes.map(({ kind, color }) => ({
          label: t(`report.kind.${kind}`),
          value: format.number(counts[kind]),
          color: counts[kind] > 0 ? color : 'muted',
        }))}
      />
      {upToDate && <Banner tone="good" message={t('report.upToDate')} />}
      {counts.released > 0 && (
        <Banner
          tone="wait"
          message={t(`report.${tenseOf(report)}.released`, { count: counts.released })}
        />
      )}
    </>
  );
}

interface ImportReportScreenProps {
  report: ImportReport;
  fileName?: string;
  anotherFile: Action;
  onMatchColumns: () => void;
  onApply: () => unknown;
}

/** What an import would do, and afterwards what it did. */
export function ImportReportScreen(props: ImportReportScreenProps): ReactElement {
  const { report, fileName, anotherFile, onMatchColumns, onApply } = props;
  const { applied, counts, columns, dateOrder } = report;
  const t = useT();
  const kinds = reportKinds.filter((kind) => counts[kind] > 0);
  const [kind, setKind] = useState(kinds[0]);
  const count = counts.added + counts.changed;
  const canApply = !applied && count > 0;
  const skipped = importFields.filter((field) => columns[field] === undefined);
  const reading = [
    skipped.length === 0
      ? t('columns.allFound')
      : t('report.fieldValue', {
          field: t('columns.skipped'),
          value: skipped.map((field) => t(`field.${field}`)).join(', '),
        }),
    dateOrder && t(`dates.${dateOrder}.name`),
  ];

  return (
    <Screen
      title={t(`report.${tenseOf(report)}.title`)}
      subtitle={fileName}
      actions={<IconButton icon="folder-open-outline" {...anotherFile} />}
      footer={
        canApply ? (
          <Button
            label={counts.refused ? t('report.applyRest', { count }) : t('report.apply', { count })}
            onPress={onApply}
          />
        ) : (
          <Button label={t('report.toMembers')} onPress={() => openTab('Members')} />
        )
      }
    >
      <Outcome report={report} />
      {!applied && (
        <Row icon="git-compare-outline" title={t('columns.title')} onPress={onMatchColumns}>
          <Text color="muted">{reading.filter(Boolean).join('\n')}</Text>
        </Row>
      )}
      {kind && (
        <>
          <ChipRow label={t('directory.show')} exclusive wrap>
            {kinds.map((value) => (
              <Chip
                key={value}
                exclusive
                label={t(`report.kind.${value}`)}
                selected={value === kind}
                onPress={() => setKind(value)}
              />
            ))}
          </ChipRow>
          <Lines key={kind} report={report} kind={kind} />
        </>
      )}
    </Screen>
  );
}
