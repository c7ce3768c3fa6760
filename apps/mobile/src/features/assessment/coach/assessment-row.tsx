import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Row } from '../../../ui';
import { useT } from '../locales';

/** On the admin's page of a member. */
export function AssessmentRow({ userId }: { userId: string }): ReactElement {
  const t = useT();
  return (
    <Row
      icon="analytics-outline"
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigate('CoachedMember', { userId })}
    />
  );
}
