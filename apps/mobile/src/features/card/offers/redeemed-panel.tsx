import { cardTopics, type Redemption } from '@spotset/core/card';
import { useState, type ReactNode } from 'react';
import { useLive } from '../../../data';
import { haptics } from '../../../device/haptics';
import { SuccessPanel } from '../../../ui';
import { useT } from '../locales';

/** Confirms on her phone what the till has just redeemed, whichever screen is open. */
export function RedeemedPanel(): ReactNode {
  const t = useT();
  const [redeemed, setRedeemed] = useState<Redemption | null>(null);
  useLive(cardTopics.redeemed, (redemption: Redemption) => {
    haptics.success();
    setRedeemed(redemption);
  });
  return (
    redeemed && (
      <SuccessPanel
        title={t('used.redeemed')}
        message={`${redeemed.offerTitle}\n${redeemed.partnerName}`}
        onClose={() => setRedeemed(null)}
      />
    )
  );
}
