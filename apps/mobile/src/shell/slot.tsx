import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useUser } from '../data';
import { ErrorBoundary } from './error-boundary';
import { admits, installedFeatures } from './registry';
import type { PartOf, SlotName, Slots } from './slots';

/** The parts that the features give to a slot for this user's role, in order. */
export function useSlot<Name extends SlotName>(name: Name): PartOf<Name>[] {
  const { role } = useUser();
  return useMemo(
    () =>
      installedFeatures()
        .flatMap(({ slots }) => (slots?.[name] ?? []) as PartOf<Name>[])
        .filter((part) => admits(part, role))
        .sort((a, b) => a.order - b.order),
    [name, role],
  );
}

type SlotProps<Name extends keyof Slots> = { name: Name } & (object extends Slots[Name]
  ? { props?: undefined }
  : { props: Slots[Name] });

/** Draws a slot's parts side by side in the parent's layout. */
export function Slot<Name extends keyof Slots>({ name, props }: SlotProps<Name>): ReactNode {
  return useSlot<keyof Slots>(name).map(({ getComponent }, index) => {
    const Part = getComponent() as ComponentType<object>;
    return (
      <ErrorBoundary key={index} fallback={() => null}>
        <Part {...props} />
      </ErrorBoundary>
    );
  });
}
