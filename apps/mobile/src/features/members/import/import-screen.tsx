import { IMPORT_MAX_ROWS } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  ProgressBar,
  Row,
  Rows,
  Screen,
  Text,
  toastError,
} from '../../../ui';
import { useT } from '../locales';
import { ColumnMatchForm } from './column-match-form';
import { DateOrderQuestion } from './date-order-question';
import { ImportReportScreen } from './import-report-screen';
import { useMemberImport } from './use-member-import';

export function ImportScreen(): ReactElement {
  const t = useT();
  const { file, stage, readAs, apply, ...flow } = useMemberImport();
  const [matching, setMatching] = useState(false);
  const chooseFile = (): void => void flow.chooseFile().catch(toastError);
  const frame = { title: t('import.title'), subtitle: file?.name };
  const anotherFile = { label: t('import.chooseAnother'), onPress: chooseFile };

  if (stage.at === 'columns' || (stage.at === 'report' && matching)) {
    return (
      <ColumnMatchForm
        layout={stage.layout}
        other={
          matching ? { label: t('columns.keep'), onPress: () => setMatching(false) } : anotherFile
        }
        onMatched={(columns) => {
          setMatching(false);
          void readAs({ columns });
        }}
      />
    );
  }

  switch (stage.at) {
    case 'start':
      return (
        <Screen
          {...frame}
          footer={
            <Button icon="document-outline" label={t('import.choose')} onPress={chooseFile} />
          }
        >
          <Text color="secondary">{t('import.intro')}</Text>
          <Rows>
            <Row icon="document-text-outline" title={t('import.fileTitle')}>
              <Text color="muted">{t('import.fileText', { rows: IMPORT_MAX_ROWS })}</Text>
            </Row>
            <Row icon="eye-outline" title={t('import.previewTitle')}>
              <Text color="muted">{t('import.previewText')}</Text>
            </Row>
            <Row icon="repeat-outline" title={t('import.repeatTitle')}>
              <Text color="muted">{t('import.repeatText')}</Text>
            </Row>
          </Rows>
        </Screen>
      );
    case 'working':
      return (
        <Screen {...frame}>
          <Card>
            <Text variant="row">{t(`import.step.${stage.step}`)}</Text>
            <ProgressBar value={stage.share} label={t(`import.step.${stage.step}`)} />
          </Card>
        </Screen>
      );
    case 'failed':
      return (
        <Screen {...frame} footer={<Button {...anotherFile} />}>
          <Banner
            tone="bad"
            message={stage.message}
            action={stage.retry && { label: t('import.retry'), onPress: stage.retry }}
          />
        </Screen>
      );
    case 'dates':
      return (
        <Screen {...frame} footer={<Button kind="secondary" {...anotherFile} />}>
          <DateOrderQuestion
            example={stage.example}
            onAnswer={(dateOrder) => readAs({ dateOrder })}
          />
        </Screen>
      );
    case 'report':
      return (
        <ImportReportScreen
          report={stage.report}
          fileName={file?.name}
          anotherFile={anotherFile}
          onMatchColumns={() => setMatching(true)}
          onApply={apply}
        />
      );
  }
}
