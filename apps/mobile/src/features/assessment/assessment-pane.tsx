import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../data';
import { space, useColumn } from '../../ui';
import { AddEntryButton, AssessmentList } from './assessment-list';
import { useT } from './locales';

export function AssessmentPane(): ReactElement {
  const t = useT();
  const { id } = useUser();
  return (
    <>
      <AssessmentList userId={id} emptyMessage={t('emptyMessage')} />
      <View style={[useColumn(), styles.bar]}>
        <AddEntryButton userId={id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: space.md } });
