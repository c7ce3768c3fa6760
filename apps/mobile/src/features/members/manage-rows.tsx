import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { Row } from '../../ui';
import { useT } from './locales';

export function ManageRows(): ReactElement {
  const t = useT();
  return (
    <>
      <Row icon="id-card-outline" title={t('staff.title')} onPress={() => navigate('Staff')} />
      <Row
        icon="cloud-upload-outline"
        title={t('import.title')}
        onPress={() => navigate('MemberImport')}
      />
    </>
  );
}
