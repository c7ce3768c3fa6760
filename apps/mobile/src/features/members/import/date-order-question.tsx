import { dateOrders, type DateOrder } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { Banner, Row, Rows } from '../../../ui';
import { useT } from '../locales';

interface DateOrderQuestionProps {
  /** A date from the file, as it is written there. */
  example: string;
  onAnswer: (order: DateOrder) => unknown;
}

export function DateOrderQuestion({ example, onAnswer }: DateOrderQuestionProps): ReactElement {
  const t = useT();
  return (
    <>
      <Banner
        tone="wait"
        icon="calendar-outline"
        title={t('dates.question', { example })}
        message={t('errors.import_date_order')}
      />
      <Rows>
        {dateOrders.map((order) => (
          <Row
            key={order}
            title={t(`dates.${order}.name`)}
            subtitle={t(`dates.${order}.example`)}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Rows>
    </>
  );
}
