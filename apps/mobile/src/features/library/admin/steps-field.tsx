import { MAX_STEPS, type NewExercise } from '@spotset/core/library';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, FormText, IconButton, Inline, space, Stack, type AppForm } from '../../../ui';
import { useT } from '../locales';

interface StepsFieldProps {
  form: AppForm<NewExercise>;
  onChange: (steps: string[]) => void;
}

export function StepsField({ form, onChange }: StepsFieldProps): ReactElement {
  const t = useT();
  const steps = useWatch({ control: form.control, name: 'steps' });
  return (
    <Stack>
      {steps.map((_, index) => (
        <Inline key={index}>
          <FormText
            form={form}
            name={`steps.${index}`}
            label={t('exerciseForm.step', { number: index + 1 })}
            multiline
            slim
            grow
          />
          {steps.length > 1 && (
            <View style={styles.belowLabel}>
              <IconButton
                kind="quiet"
                icon="close"
                label={t('exerciseForm.removeStep', { number: index + 1 })}
                onPress={() => onChange(steps.filter((_, other) => other !== index))}
              />
            </View>
          )}
        </Inline>
      ))}
      {steps.length < MAX_STEPS && (
        <Button
          small
          kind="secondary"
          icon="add"
          label={t('exerciseForm.addStep')}
          onPress={() => onChange([...steps, ''])}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ belowLabel: { marginTop: space.gutter } });
