import type { Partner, PartnerCategory } from '@spotset/core/card';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../data';
import { colors, Cover, radius, sizes, type IconName } from '../../../ui';
import { mediaUrl } from '../../media/media-url';

const categoryIcons: Record<PartnerCategory, IconName> = {
  food: 'restaurant',
  sport: 'bicycle',
  health: 'medkit',
  beauty: 'sparkles',
  shopping: 'bag-handle',
  leisure: 'ticket',
  services: 'construct',
  other: 'pricetag',
};

/** A logo is shown whole and on white, as logos are drawn. Without one, the category's icon. */
export function PartnerLogo({ partner }: { partner: Partner }): ReactElement {
  const source = mediaUrl(partner.logoUrl);
  const attempt = `${source} ${useOnline()}`;
  const [failed, setFailed] = useState<string>();
  if (!source || failed === attempt) {
    return <Cover seed={partner.name} icon={categoryIcons[partner.category]} />;
  }
  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="contain"
      onError={() => setFailed(attempt)}
      style={styles.logo}
    />
  );
}

const styles = StyleSheet.create({
  logo: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
});
