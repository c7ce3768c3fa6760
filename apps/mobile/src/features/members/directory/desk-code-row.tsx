import type { DeskCode, Membership } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { Row, Sheet, Text, useAction } from '../../../ui';
import { useT } from '../locales';
import { issueDeskCode } from '../membership-calls';

const WIDE_SPACE = '\u2002';

export function DeskCodeRow({ membership }: { membership: Membership }): ReactElement {
  const { id, firstName, memberNo } = membership;
  const t = useT();
  const format = useFormat();
  const [issued, setIssued] = useState<DeskCode | null>(null);
  const issue = useAction(async () => setIssued(await issueDeskCode(id)));

  return (
    <>
      <Row
        icon="keypad-outline"
        title={t('deskCode.issue')}
        subtitle={t('deskCode.why')}
        onPress={issue.run}
      />
      {issued && (
        <Sheet title={t('deskCode.title')} onClose={() => setIssued(null)}>
          <Text variant="display" align="center" tabular>
            {issued.code.replace(/^\d{3}/, `$&${WIDE_SPACE}`)}
          </Text>
          <Text color="secondary" align="center">
            {t('deskCode.how', { firstName, memberNo })}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {t('deskCode.expires', { when: format.dateTime(issued.expiresAt) })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
