import {
  importFields,
  type ColumnMatch,
  type ImportField,
  type ImportLayout,
} from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { Button, PickerField, Screen, Text, type Action } from '../../../ui';
import { useT } from '../locales';

interface ColumnMatchFormProps {
  layout: ImportLayout;
  /** The way out that matches nothing. */
  other: Action;
  onMatched: (columns: ColumnMatch) => void;
}

/** A column fills one field, so giving it to this one takes it from any other. */
function withColumn(match: ColumnMatch, field: ImportField, column: number | null): ColumnMatch {
  const others = Object.entries(match).filter(([name, used]) => name !== field && used !== column);
  return { ...Object.fromEntries(others), ...(column !== null && { [field]: column }) };
}

export function ColumnMatchForm({ layout, other, onMatched }: ColumnMatchFormProps): ReactElement {
  const t = useT();
  const [match, setMatch] = useState(layout.columns);
  const [tried, setTried] = useState(false);
  const lacksNumber = match.memberNo === undefined;
  const options = layout.headings
    .map((heading, value) => ({
      value,
      label: heading || t('columns.unnamed', { number: value + 1 }),
      detail: layout.examples[value],
    }))
    .filter(({ value, detail }) => Boolean(layout.headings[value]) || Boolean(detail));
  const hintFor = (column?: number): string | undefined => {
    const example = column === undefined ? undefined : layout.examples[column];
    return example && t('columns.example', { example });
  };

  return (
    <Screen
      title={t('columns.title')}
      gap="card"
      footer={
        <Button
          label={t('columns.check')}
          onPress={() => (lacksNumber ? setTried(true) : onMatched(match))}
        />
      }
    >
      <Text color="secondary">{t('columns.intro')}</Text>
      {importFields.map((field) => (
        <PickerField
          key={field}
          label={t(`field.${field}`)}
          placeholder={field === 'memberNo' ? undefined : t('columns.skipped')}
          optional={field !== 'memberNo'}
          hint={hintFor(match[field])}
          error={
            field === 'memberNo' && tried && lacksNumber
              ? t('errors.import_columns_unmatched')
              : undefined
          }
          options={options}
          value={match[field]}
          onChange={(column) => setMatch(withColumn(match, field, column))}
        />
      ))}
      <Button kind="quiet" {...other} />
    </Screen>
  );
}
